import type { ReactNode } from 'react';

export function SupplyNotices(): ReactNode {
  return null;
}
