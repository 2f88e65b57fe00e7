import type { StageOutline } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../design';
import { useFormatters, useToday } from '../../runtime';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

export function StageDatePreview({ outline }: { outline: StageOutline }): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { formatDate, formatList } = useFormatters();
  const { formatStageDates } = useScheduleFormatters();
  const today = useToday();
  const { stage, startDate, endDate, nextDoseDates, remainingDoseCount } = outline;

  function formatPreview(): string {
    if (nextDoseDates.length === 0) return formatStageDates(startDate, endDate);
    const dateTexts = nextDoseDates.map((date) => formatDate(date));
    const isComplete = remainingDoseCount === nextDoseDates.length * stage.timesOfDay.length;
    const dates = isComplete
      ? formatList(dateTexts)
      : t('stage.moreDates', { dates: dateTexts.join(', ') });
    return remainingDoseCount === null || startDate < today
      ? t('stage.nextDates', { dates })
      : t('stage.doseDates', { count: remainingDoseCount, dates });
  }

  return (
    <Text variant="caption" color="secondary">
      {formatPreview()}
    </Text>
  );
}
