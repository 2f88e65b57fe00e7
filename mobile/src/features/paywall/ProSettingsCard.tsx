import type { ReactNode } from 'react';

export function ProSettingsCard(): ReactNode {
  return null;
}
