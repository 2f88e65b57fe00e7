import type { CoachMessage, Uncertainty } from '@halflight/core/records';
import Gauge from 'lucide-react-native/icons/gauge';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  Divider,
  IconTile,
  Row,
  spacing,
  Text,
  useAnnouncement,
  useTheme,
  type Tone,
} from '../../design';
import { CitationList } from './CitationList';

const UNCERTAINTY_TONES: Record<Uncertainty, Tone> = {
  low: 'success',
  medium: 'notice',
  high: 'danger',
};

export function AnswerCard({ answer }: { answer: CoachMessage }): ReactNode {
  const { t } = useTranslation('coach');
  return (
    <Card style={styles.card}>
      {answer.isRefusal && (
        <Row gap="md">
          <IconTile icon={Stethoscope} />
          <Text variant="bodyStrong">{t('refusalTitle')}</Text>
        </Row>
      )}
      <Text selectable>{answer.text}</Text>
      {!answer.isRefusal && <Evidence answer={answer} />}
      <Divider />
      <Text variant="caption" color="secondary">
        {t('disclaimer')}
      </Text>
    </Card>
  );
}

export function PendingAnswerCard(): ReactNode {
  const { t } = useTranslation('coach');
  const { colors } = useTheme();
  useAnnouncement(t('pending'));
  return (
    <Card style={[styles.card, styles.pendingCard]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="secondary">{t('pending')}</Text>
    </Card>
  );
}

function Evidence({ answer }: { answer: CoachMessage }): ReactNode {
  const { t } = useTranslation('coach');
  const uncertainty = answer.uncertainty ?? 'high';
  const hasCitations = answer.citedIds.length > 0;
  return (
    <>
      <Badge
        icon={Gauge}
        tone={UNCERTAINTY_TONES[uncertainty]}
        label={t(`uncertainty.${uncertainty}`)}
      />
      {hasCitations && <Divider />}
      <Text variant="caption" color="secondary">
        {t(hasCitations ? 'citations.title' : 'citations.none')}
      </Text>
      {hasCitations && <CitationList answer={answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginRight: spacing.lg, borderBottomLeftRadius: spacing.sm },
  pendingCard: { flexDirection: 'row', alignSelf: 'flex-start' },
});
