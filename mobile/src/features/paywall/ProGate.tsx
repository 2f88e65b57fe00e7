import type { ReactNode } from 'react';
import { StackScreen, TabScreen } from '../../design';
import { useIsOnline } from '../../runtime';
import { NeedsConnectionCard } from './NeedsConnectionCard';
import { Paywall } from './Paywall';
import { useEntitlement } from './useEntitlement';

interface ProGateProps {
  /** The screen title above "Needs connection". */
  title: string;
  isInTab?: boolean;
  /** Keeps `children` mounted for a subscriber who is offline, because they show that state. */
  hasOfflineState?: boolean;
  /** A whole screen. */
  children: ReactNode;
}

/** Renders `children` for a subscriber, and otherwise the paywall or "Needs connection". */
export function ProGate({
  title,
  isInTab = false,
  hasOfflineState = false,
  children,
}: ProGateProps): ReactNode {
  const { entitlement, isFetching } = useEntitlement();
  const isOnline = useIsOnline();

  if (entitlement && !entitlement.isPro)
    return <Paywall entitlement={entitlement} isInTab={isInTab} />;
  if (entitlement && (isOnline || hasOfflineState)) return children;

  const Screen = isInTab ? TabScreen : StackScreen;
  return (
    <Screen title={title}>
      <NeedsConnectionCard isConnecting={isFetching} />
    </Screen>
  );
}
