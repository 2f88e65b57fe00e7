import type { ImportAnswers, ImportQuestion } from '@halflight/core/import';
import { DOSE_UNITS, WEIGHT_UNITS } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChips, RadioList } from '../../design';
import { useFormatters } from '../../runtime';
import { CompoundPickerField } from '../compounds/CompoundPickerField';

export interface AnswerProps {
  question: ImportQuestion;
  answers: ImportAnswers;
  /** Receives only the answer that changed. */
  onAnswer: (answer: ImportAnswers) => void;
}

/** No control has a default, because a preselected answer would be a guess. */
export function AnswerControl({
  question,
  answers,
  onAnswer,
  title,
}: AnswerProps & { title: string }): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatDate, formatNumber, formatUnit } = useFormatters();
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
        <CompoundPickerField
          label={t('questions.compound.label')}
          compoundName={answers.compoundName ?? null}
          onChange={({ name }) => onAnswer({ compoundName: name })}
        />
      );
    case 'doseUnit':
      return (
        <RadioChips
          label={title}
          values={DOSE_UNITS}
          getLabel={formatUnit}
          selectedValue={answers.doseUnits?.get(question.compoundName) ?? null}
          onChange={(unit) =>
            onAnswer({ doseUnits: new Map(answers.doseUnits).set(question.compoundName, unit) })
          }
        />
      );
    case 'weightUnit':
      return (
        <RadioChips
          label={title}
          values={WEIGHT_UNITS}
          getLabel={formatUnit}
          selectedValue={answers.weightUnit ?? null}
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
