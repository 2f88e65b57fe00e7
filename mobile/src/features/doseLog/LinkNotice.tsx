import type { LinkProposal } from '@halflight/core/schedule';
import { convertToLocalDateTimeAtOffset, type Instant } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useFormatters } from '../../runtime';
import { useDoseText } from './useDoseText';

interface LinkNoticeProps {
  link: LinkProposal;
  onInstantChange: (instant: Instant) => void;
}

/** Says that the matching dose is already logged, or that the previous one was missed. */
export function LinkNotice({
  link: { alreadyTakenDose, lateDose },
  onInstantChange,
}: LinkNoticeProps): ReactNode {
  const { t } = useTranslation('doseLog');
  const { formatAmount, formatDayAndTime } = useFormatters();
  const getDoseText = useDoseText();
  const log = alreadyTakenDose?.log;

  if (log) {
    return (
      <Banner
        title={t('warnings.alreadyLoggedTitle')}
        message={t('warnings.alreadyLogged', {
          amount: formatAmount(log),
          time: formatDayAndTime(convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes)),
        })}
      />
    );
  }
  if (!lateDose) return null;
  return (
    <Banner
      tone="neutral"
      message={t('warnings.missed', getDoseText(lateDose))}
      action={{ label: t('warnings.useDueTime'), onPress: () => onInstantChange(lateDose.dueAt) }}
    />
  );
}
