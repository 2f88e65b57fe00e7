import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, SectionHeader, spacing, StackScreen, StatusCard, Text } from '../../design';
import { useDeviceValueQuery, useSaveDeviceValue } from '../../runtime';
import { FirstPullGate } from '../sync/FirstPullGate';
import { CompoundReminderCard } from './CompoundReminderCard';
import { DEVICE_REMINDERS_ON } from './deviceValues';
import { NextReminderCard } from './NextReminderCard';
import { ProblemBanner } from './ProblemBanner';
import { ReminderOptionsCard } from './ReminderOptionsCard';
import {
  isBlockingProblem,
  useCompoundRemindersQuery,
  useReminderProblem,
} from './reminderQueries';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('reminders');
  const isDeviceOn = useDeviceValueQuery(DEVICE_REMINDERS_ON);
  const saveDeviceValue = useSaveDeviceValue();
  const problem = useReminderProblem();

  return (
    <StackScreen title={t('title')}>
      {problem && <ProblemBanner problem={problem} />}
      {!isDeviceOn && (
        <Banner
          tone="accent"
          icon={BellOff}
          title={t('deviceOff.title')}
          message={t('deviceOff.message')}
          action={{
            label: t('deviceOff.action'),
            onPress: () => saveDeviceValue(DEVICE_REMINDERS_ON, true),
          }}
        />
      )}
      <FirstPullGate>
        <ReminderList canNotify={isDeviceOn && !isBlockingProblem(problem)} />
      </FirstPullGate>
      <SectionHeader title={t('options.title')} />
      <ReminderOptionsCard />
    </StackScreen>
  );
}

function ReminderList({ canNotify }: { canNotify: boolean }): ReactNode {
  const { t } = useTranslation('reminders');
  const reminders = useCompoundRemindersQuery();

  if (reminders.length === 0) {
    return (
      <StatusCard
        icon={Bell}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => router.push('/protocols/new') }}
      />
    );
  }
  return (
    <>
      {canNotify && <NextReminderCard />}
      <SectionHeader title={t('compound.title')} />
      {reminders.map((reminder) => (
        <CompoundReminderCard key={reminder.protocolCompound.id} reminder={reminder} />
      ))}
      {reminders.length > 1 && (
        <Text variant="caption" color="secondary" style={styles.footnote}>
          {t('compound.sharedNote')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
