import type { Entity } from '@halflight/core/records';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  createThemedStyles,
  EqualColumns,
  radii,
  Row,
  RowContent,
  spacing,
  Text,
} from '../../design';
import { useFormatters } from '../../runtime';

const PRIMARY_ENTITIES = ['doseLog', 'weightEntry', 'checkIn'] as const;
const SECONDARY_ENTITIES = ['protocol', 'workout', 'supply'] as const;

type CountedEntity = (typeof PRIMARY_ENTITIES | typeof SECONDARY_ENTITIES)[number];

interface RecordCountsCardProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  countByEntity: ReadonlyMap<Entity, number>;
}

/** Summarizes the contents of an exported or imported file. */
export function RecordCountsCard({
  icon,
  title,
  description,
  countByEntity,
}: RecordCountsCardProps): ReactNode {
  const renderTile = (entity: CountedEntity): ReactNode => (
    <CountTile key={entity} entity={entity} count={countByEntity.get(entity) ?? 0} />
  );
  return (
    <Card>
      <Row gap="md">
        <RowContent icon={icon} title={title} description={description} />
      </Row>
      <Column gap="sm">
        <EqualColumns>{PRIMARY_ENTITIES.map(renderTile)}</EqualColumns>
        {SECONDARY_ENTITIES.some((entity) => countByEntity.get(entity)) && (
          <EqualColumns>{SECONDARY_ENTITIES.map(renderTile)}</EqualColumns>
        )}
      </Column>
    </Card>
  );
}

function CountTile({ entity, count }: { entity: CountedEntity; count: number }): ReactNode {
  const { t } = useTranslation('dataExport');
  const styles = useStyles();
  const name = t(`counts.${entity}`, { count });
  const value = useFormatters().formatCount(count);
  return (
    <Column
      accessible
      role="group"
      aria-label={t('countLabel', { name, value })}
      style={styles.tile}
    >
      <Text variant="heading" align="center" color={count === 0 ? 'secondary' : 'text'}>
        {value}
      </Text>
      <Text variant="caption" align="center" color="secondary">
        {name}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
}));
