import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, StackScreen, Text } from '../../design';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export const LEGAL_DOCUMENTS = ['disclaimer', 'privacy', 'terms'] as const;

export function LegalScreen(): ReactNode {
  const { t } = useTranslation('legal');
  const params = useLocalSearchParams<{ document: string }>();
  const document = LEGAL_DOCUMENTS.find((name) => name === params.document);
  if (!document) return <NotFoundScreen />;

  const sections: Record<string, { title: string; body: string }> = t(`${document}.sections`, {
    returnObjects: true,
  });
  return (
    <StackScreen title={t(`${document}.title`)}>
      <Card>
        <Column gap="xl">
          {Object.values(sections).map(({ title, body }) => (
            <Column key={title} gap="xs">
              <Text role="heading" variant="cardTitle">
                {title}
              </Text>
              <Text color="secondary">{body}</Text>
            </Column>
          ))}
        </Column>
      </Card>
    </StackScreen>
  );
}
