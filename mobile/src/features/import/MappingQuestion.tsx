import type { ImportQuestion } from '@halflight/core/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FieldError, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { AnswerControl, type AnswerProps } from './AnswerControl';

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
      <AnswerControl title={title} {...answerProps} />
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
