import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Entrance, StatusCard } from '../../design';
import { DoseGroupCard } from './DoseGroupCard';
import type { HomeData } from './homeData';

export function DoseCards({ doseGroups }: Pick<HomeData, 'doseGroups'>): ReactNode {
  const { t } = useTranslation(['home', 'doseLog']);
  if (doseGroups.length === 0) {
    return (
      <StatusCard
        icon={CalendarOff}
        tone="neutral"
        title={t('noSchedule.title')}
        message={t('noSchedule.message')}
        secondaryAction={{
          label: t('doseLog:title'),
          icon: Plus,
          onPress: () => router.push('/log-dose'),
        }}
      />
    );
  }

  // Keyed by dose, so that an open menu closes instead of applying to a dose that replaces its own.
  return doseGroups.map((doses, index) => (
    <Entrance key={doses[0]?.id} index={index}>
      <DoseGroupCard doses={doses} />
    </Entrance>
  ));
}
