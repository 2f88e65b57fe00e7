import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen, StatusCard } from '../../design';

interface UnavailableChangeScreenProps {
  change: 'move' | 'changeAmount';
  protocolId: string;
}

export function UnavailableChangeScreen({
  change,
  protocolId,
}: UnavailableChangeScreenProps): ReactNode {
  const { t } = useTranslation('protocols');
  return (
    <StackScreen title={t(`${change}.title`)} dismissal="close">
      <StatusCard
        icon={CalendarX}
        tone="neutral"
        title={t(`${change}.unavailableTitle`)}
        message={t(`${change}.unavailableMessage`)}
        action={{
          label: t('openProtocol'),
          onPress: () => router.dismissTo(`/protocols/${protocolId}`),
        }}
      />
    </StackScreen>
  );
}
