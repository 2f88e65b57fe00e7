import { useState, type ReactNode } from 'react';
import { Button, Sheet, Text } from '../../design';

interface Question {
  title: string;
  message: string;
  /** A null `value` dismisses the sheet. */
  answers: { label: string; value: boolean | null }[];
}

interface QuestionSheetControls {
  /** Resolves to the value of the answer, or to null when the sheet is dismissed. */
  askQuestion: (question: Question) => Promise<boolean | null>;
  /** Must be rendered by the caller. */
  questionSheet: ReactNode;
}

/** Unlike a confirmation, a question emphasizes no answer, and dismissing it is not an answer. */
export function useQuestionSheet(): QuestionSheetControls {
  const [question, setQuestion] = useState<
    (Question & { resolve: (answer: boolean | null) => void }) | null
  >(null);

  function closeWithAnswer(answer: boolean | null): void {
    setQuestion(null);
    question?.resolve(answer);
  }

  return {
    askQuestion: (content) => new Promise((resolve) => setQuestion({ ...content, resolve })),
    questionSheet: question && (
      <Sheet
        title={question.title}
        onClose={() => closeWithAnswer(null)}
        footer={question.answers.map(({ label, value }) => (
          <Button
            key={label}
            label={label}
            variant={value === null ? 'text' : 'tinted'}
            onPress={() => closeWithAnswer(value)}
          />
        ))}
      >
        <Text color="secondary">{question.message}</Text>
      </Sheet>
    ),
  };
}
