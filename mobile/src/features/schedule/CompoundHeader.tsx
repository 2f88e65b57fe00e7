import type { ReactNode } from 'react';
import { Column, Row, Text } from '../../design';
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
  return (
    <Row gap="md">
      <CompoundTile compoundId={compound.id} />
      <Column fill>
        <Text role="heading" variant="bodyStrong">
          {compound.name}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
