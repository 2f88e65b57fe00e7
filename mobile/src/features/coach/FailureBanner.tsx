import { COACH_DAILY_QUOTA, getCoachQuotaResetAt } from '@halflight/core/api';
import { convertToLocalDateTime, getTimePart } from '@halflight/core/time';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import type { CoachFailure } from './coachFailure';

export function FailureBanner({ failure }: { failure: CoachFailure }): ReactNode {
  const { t } = useTranslation('coach');
  const { formatTime } = useFormatters();
  const { now, timeZone } = useClock();
  const resetTime = getTimePart(convertToLocalDateTime(getCoachQuotaResetAt(now), timeZone));

  return (
    <Banner
      icon={failure === 'offline' ? WifiOff : undefined}
      title={t(`failures.${failure}.title`)}
      message={t(`failures.${failure}.message`, {
        quota: COACH_DAILY_QUOTA,
        time: formatTime(resetTime),
      })}
    />
  );
}
