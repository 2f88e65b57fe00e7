import { sortBy } from '@halflight/core/collections';
import { COMPOUND_CATALOG } from '@halflight/core/compounds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Banner, Column, ListCard, Row, spacing, StackScreen, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { formatHalfLife } from '../compounds/formatHalfLife';

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const formatters = useFormatters();
  return (
    <StackScreen title={t('about.sources')}>
      <Banner tone="accent" message={t('about.sourcesIntroduction')} />
      <ListCard>
        {sortBy(COMPOUND_CATALOG, ({ name }) => name.toLowerCase()).map(
          ({ id, name, halfLifeHours, halfLifeSource }) =>
            halfLifeHours !== null &&
            halfLifeSource !== null && (
              <Column key={id} gap="xs" style={styles.source}>
                <Row wrap gap="xs" justify="space-between">
                  <Text variant="bodyStrong">{name}</Text>
                  <Badge label={formatHalfLife(halfLifeHours, formatters)} tone="accent" />
                </Row>
                <Text variant="caption" color="secondary">
                  {halfLifeSource}
                </Text>
              </Column>
            ),
        )}
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: spacing.md } });
