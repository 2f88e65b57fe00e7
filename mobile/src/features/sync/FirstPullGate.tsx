import type { ReactNode } from 'react';
import { FirstPullCard } from './FirstPullCard';
import { useIsFirstPullPending } from './useIsFirstPullPending';

/** Withholds `children`, such as a figure or an empty state, while part of the diary is missing. */
export function FirstPullGate({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstPullPending() ? <FirstPullCard /> : children;
}
