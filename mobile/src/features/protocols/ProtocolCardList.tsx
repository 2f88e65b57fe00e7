import type { ReactNode } from 'react';

export function ProtocolCardList(): ReactNode {
  return null;
}
