import type { CoachMessage } from '@halflight/core/records';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, spacing } from '../../design';
import { AnswerCard, PendingAnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

const PAGE_SIZE = 10;

interface MessageListProps {
  /** Oldest first. */
  messages: readonly CoachMessage[];
  pendingQuestion: string | null;
  /** Follows the messages while no question is pending. */
  children: ReactNode;
}

export function MessageList({ messages, pendingQuestion, children }: MessageListProps): ReactNode {
  const { t } = useTranslation('coach');
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardChatScrollView>>(null);
  const scrolledQuestionIdRef = useRef<string>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const latestQuestion = messages.findLast((message) => message.role === 'user');

  /** Aligns the question with the top, so that a long answer is read from its start. */
  function scrollToQuestion(event: LayoutChangeEvent): void {
    const y = event.nativeEvent.layout.y - spacing.xs;
    // The native content size is updated after the layout event.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y, animated: false }));
  }

  /** Ignores later layouts of the same question, which earlier messages cause when they are shown. */
  function scrollToQuestionOnce(questionId: string, event: LayoutChangeEvent): void {
    if (scrolledQuestionIdRef.current !== questionId) scrollToQuestion(event);
    scrolledQuestionIdRef.current = questionId;
  }

  return (
    <KeyboardChatScrollView
      ref={scrollViewRef}
      offset={insets.bottom}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      contentContainerStyle={styles.content}
    >
      {messages.length > visibleCount && (
        <Button
          label={t('showEarlier')}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {messages
        .slice(-visibleCount)
        .map((message) =>
          message.role === 'user' ? (
            <QuestionBubble
              key={message.id}
              text={message.text}
              askedAt={message.createdAt}
              onLayout={
                message === latestQuestion
                  ? (event) => scrollToQuestionOnce(message.id, event)
                  : undefined
              }
            />
          ) : (
            <AnswerCard key={message.id} answer={message} />
          ),
        )}
      {pendingQuestion === null ? (
        children
      ) : (
        <>
          <QuestionBubble text={pendingQuestion} onLayout={scrollToQuestion} />
          <PendingAnswerCard />
        </>
      )}
    </KeyboardChatScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
