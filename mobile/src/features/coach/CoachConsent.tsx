import { createSettingWrite, MAX_COACH_RECORD_COUNT } from '@halflight/core/records';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  DividedList,
  ListCard,
  ListRow,
  StackScreen,
  Text,
} from '../../design';
import { useRuntime, useSaveRecords } from '../../runtime';

const DISCLOSURES = [
  { name: 'sent', icon: Send, tone: 'accent' },
  { name: 'withheld', icon: EyeOff, tone: 'success' },
  { name: 'limits', icon: TriangleAlert, tone: 'notice' },
] as const;

export function CoachConsent(): ReactNode {
  const { t } = useTranslation('coach');
  const { environment } = useRuntime();
  const saveRecords = useSaveRecords();

  function saveConsent(): void {
    saveRecords([createSettingWrite('coachConsentedAt', environment.readClock().now)]);
  }

  return (
    <StackScreen
      title={t('title')}
      footer={
        <>
          <Button label={t('consent.agree')} onPress={saveConsent} />
          <Text variant="caption" color="secondary" align="center">
            {t('consent.footnote')}
          </Text>
        </>
      }
    >
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('consent.title')}
          </Text>
          <Text color="secondary">{t('consent.message')}</Text>
          <DividedList>
            {DISCLOSURES.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`consent.${name}.title`)}
                description={t(`consent.${name}.description`, { maxCount: MAX_COACH_RECORD_COUNT })}
              />
            ))}
          </DividedList>
        </Column>
      </Card>
      <ListCard>
        <ListRow title={t('consent.preview')} onPress={() => router.push('/coach-context')} />
        <ListRow title={t('consent.privacyPolicy')} onPress={() => router.push('/legal/privacy')} />
      </ListCard>
    </StackScreen>
  );
}
