import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { IconTile, useHasLargeText } from '../../design';
import { useCompounds } from './useCompounds';

/** Omitted at large text sizes, where the compound's name needs the full width. */
export function CompoundTile({
  compoundId,
  size,
}: {
  compoundId: string;
  size?: 'medium' | 'large';
}): ReactNode {
  const { getCompoundColor } = useCompounds();
  if (useHasLargeText()) return null;
  return <IconTile icon={Syringe} tone={getCompoundColor(compoundId)} size={size} />;
}
