import type { ReactNode } from 'react';

export function LevelsScreen(): ReactNode {
  return null;
}
