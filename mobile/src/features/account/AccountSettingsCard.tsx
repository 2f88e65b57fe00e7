import type { ReactNode } from 'react';

export function AccountSettingsCard(): ReactNode {
  return null;
}
