import type { ReactNode } from 'react';

export function SupplySummaryCard(): ReactNode {
  return null;
}
