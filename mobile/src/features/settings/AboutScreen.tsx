import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, ListCard, ListRow, Logo, StackScreen, Text } from '../../design';
import { useServices } from '../../runtime';
import { LEGAL_DOCUMENTS } from '../legal/LegalScreen';

const DOCUMENT_ICONS = { disclaimer: Stethoscope, privacy: ShieldCheck, terms: ScrollText };

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'legal']);
  const { appVersion } = useServices();
  return (
    <StackScreen title={t('about.title')}>
      <Card>
        <Column align="center" gap="sm">
          <Logo size={72} />
          <Text variant="title">{t('common:appName')}</Text>
          <Badge label={t('about.version', { version: appVersion })} />
          <Text color="secondary" align="center">
            {t('about.summary')}
          </Text>
        </Column>
      </Card>
      <ListCard>
        {LEGAL_DOCUMENTS.map((document) => (
          <ListRow
            key={document}
            icon={DOCUMENT_ICONS[document]}
            title={t(`legal:${document}.title`)}
            onPress={() => router.push(`/legal/${document}`)}
          />
        ))}
        <ListRow
          icon={BookOpen}
          title={t('about.sources')}
          onPress={() => router.push('/sources')}
        />
      </ListCard>
    </StackScreen>
  );
}
