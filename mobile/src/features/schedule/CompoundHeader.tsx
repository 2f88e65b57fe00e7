import type { ReactNode } from 'react';
import { Column, Row, Text, useHasLargeText, useIsNarrowLayout } from '../../design';
import { CompoundTile } from '../compounds/CompoundTile';

interface CompoundHeaderProps {
  compound: { id: string; name: string };
  description: string;
  trailing?: ReactNode;
}

export function CompoundHeader({
  compound,
  description,
  trailing,
}: CompoundHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const hasTile = !isNarrow || trailing === undefined;
  return (
    <Row gap="md">
      {hasTile && <CompoundTile compoundId={compound.id} />}
      <Column fill>
        <Text role="heading" variant="bodyStrong">
          {compound.name}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
        {hasLargeText && <Row>{trailing}</Row>}
      </Column>
      {!hasLargeText && trailing}
    </Row>
  );
}
