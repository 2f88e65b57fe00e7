import type { PastDoseChoice, PastDoses } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, FieldError, RadioList, Text } from '../../design';
import { useFormatters } from '../../runtime';

const CHOICES: readonly PastDoseChoice[] = ['taken', 'missed', 'untracked'];

interface PastDoseQuestionProps {
  pastDoses: PastDoses;
  value: PastDoseChoice | null;
  onChange: (choice: PastDoseChoice) => void;
  isSubmitted: boolean;
}

/** Renders nothing when there are no past doses. */
export function PastDoseQuestion({
  pastDoses: { doses, canMarkTaken },
  value,
  onChange,
  isSubmitted,
}: PastDoseQuestionProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { formatDate } = useFormatters();
  const [firstDate] = doses.map(({ date }) => date).sort();
  if (!firstDate) return null;

  const options = CHOICES.filter((choice) => canMarkTaken || choice !== 'taken').map((choice) => ({
    value: choice,
    label: t(`pastDoses.${choice}.title`),
    description: t(`pastDoses.${choice}.description`),
  }));

  return (
    <Column gap="sm">
      <Text color="secondary">
        {t('pastDoses.message', { count: doses.length, date: formatDate(firstDate) })}
      </Text>
      {!canMarkTaken && <Banner tone="neutral" message={t('pastDoses.otherLogs')} />}
      <RadioList label={t('pastDoses.title')} options={options} value={value} onChange={onChange} />
      <FieldError
        message={isSubmitted && value === null ? t('pastDoses.choiceRequired') : undefined}
      />
    </Column>
  );
}
