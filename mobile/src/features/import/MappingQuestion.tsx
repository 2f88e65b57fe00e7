import type { ImportAnswers, ImportQuestion } from '@halflight/core/import';
import { DOSE_UNITS, WEIGHT_UNITS } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FieldError, RadioList, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { CompoundAnswer, UnitAnswer } from './AnswerControls';

interface AnswerProps {
  question: ImportQuestion;
  answers: ImportAnswers;
  /** Receives only the answer that changed. */
  onAnswer: (answer: ImportAnswers) => void;
}

export function MappingQuestion({
  hasError,
  ...answerProps
}: AnswerProps & { hasError: boolean }): ReactNode {
  const { t } = useTranslation('dataImport');
  const { title, description } = useQuestionText(answerProps.question);
  const error =
    answerProps.question.kind === 'columns' ? t('mapping.unresolved') : t('mapping.unanswered');
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      <Answer title={title} {...answerProps} />
      <FieldError message={hasError ? error : undefined} />
    </Card>
  );
}

function useQuestionText(question: ImportQuestion): { title: string; description?: string } {
  const { t } = useTranslation('dataImport');
  const { formatCount } = useFormatters();
  switch (question.kind) {
    case 'columns':
      return {
        title: t(`questions.columns.${question.problem}`, { role: t(`roles.${question.role}`) }),
        description: t('questions.columns.description'),
      };
    case 'dateOrder':
    case 'decimalSeparator':
      return { title: t(`questions.${question.kind}.title`, { example: question.example }) };
    case 'compound':
      return { title: t('questions.compound.title') };
    case 'doseUnit':
      return {
        title: question.compoundName
          ? t('questions.doseUnit.title', { compound: question.compoundName })
          : t('questions.doseUnit.unnamedTitle'),
        description: t('questions.example', { example: question.example }),
      };
    case 'weightUnit':
      return {
        title: t('questions.weightUnit.title'),
        description: t('questions.example', { example: question.example }),
      };
    case 'blankStatus': {
      const count = question.doseCount;
      return { title: t('questions.blankStatus.title', { count, value: formatCount(count) }) };
    }
  }
}

function Answer({
  question,
  answers,
  onAnswer,
  title,
}: AnswerProps & { title: string }): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatDate, formatNumber } = useFormatters();
  switch (question.kind) {
    case 'columns':
      // Answered in the list of columns.
      return null;
    case 'dateOrder': {
      const options = question.options.map(({ order, date }) => {
        const orderName = t(`questions.dateOrder.${order}`);
        return date
          ? { value: order, label: formatDate(date, 'yearMonthDay'), description: orderName }
          : { value: order, label: orderName };
      });
      return (
        <RadioList
          label={title}
          options={options}
          value={answers.dateOrder ?? null}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      );
    }
    case 'decimalSeparator': {
      const options = question.options.map(({ separator, value }) => ({
        value: separator,
        label: formatNumber(value),
        description: question.example.includes(separator)
          ? t('questions.decimalSeparator.decimals')
          : t('questions.decimalSeparator.thousands'),
      }));
      return (
        <RadioList
          label={title}
          options={options}
          value={answers.decimalSeparator ?? null}
          onChange={(decimalSeparator) => onAnswer({ decimalSeparator })}
        />
      );
    }
    case 'compound':
      return (
        <CompoundAnswer
          value={answers.compoundName}
          onChange={(compoundName) => onAnswer({ compoundName })}
        />
      );
    case 'doseUnit':
      return (
        <UnitAnswer
          units={DOSE_UNITS}
          value={answers.doseUnits?.get(question.compoundName)}
          onChange={(unit) =>
            onAnswer({ doseUnits: new Map(answers.doseUnits).set(question.compoundName, unit) })
          }
        />
      );
    case 'weightUnit':
      return (
        <UnitAnswer
          units={WEIGHT_UNITS}
          value={answers.weightUnit}
          onChange={(weightUnit) => onAnswer({ weightUnit })}
        />
      );
    case 'blankStatus': {
      const options = [
        { value: true, label: t('questions.blankStatus.taken') },
        { value: false, label: t('questions.blankStatus.untaken') },
      ];
      return (
        <RadioList
          label={title}
          options={options}
          value={answers.isBlankStatusTaken ?? null}
          onChange={(isBlankStatusTaken) => onAnswer({ isBlankStatusTaken })}
        />
      );
    }
  }
}
