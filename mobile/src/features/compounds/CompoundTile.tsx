import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { IconTile } from '../../design';
import { useCompounds } from './useCompounds';

export function CompoundTile({
  compoundId,
  size,
}: {
  compoundId: string;
  size?: 'medium' | 'large';
}): ReactNode {
  const { getCompoundColor } = useCompounds();
  return <IconTile icon={Syringe} tone={getCompoundColor(compoundId)} size={size} />;
}
