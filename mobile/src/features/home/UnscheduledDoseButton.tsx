import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design';

export function UnscheduledDoseButton(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Button
      variant="surface"
      size="small"
      icon={Plus}
      label={t('logUnscheduled')}
      onPress={() => router.push('/log-dose')}
    />
  );
}
