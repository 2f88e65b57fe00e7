import { entitlementSchema, type Entitlement } from '@halflight/core/api';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { writeDeviceValue, type DeviceValue } from '../../db/deviceValueRepository';
import { useClock, useDeviceValueQuery, useIsOnline, useRuntime } from '../../runtime';

const QUERY_NAME = 'entitlement';

/** The server's latest answer, stored so that a subscriber who is offline never sees the paywall. */
export const CACHED_ENTITLEMENT: DeviceValue<Entitlement | null> = {
  key: 'entitlement',
  schema: entitlementSchema.nullable(),
  defaultValue: null,
};

interface EntitlementState {
  /** Null until the server has answered once on this device. */
  entitlement: Entitlement | null;
  isFetching: boolean;
}

/** Returns the cached entitlement, and refreshes it on mount, resume, reconnection and expiry. */
export function useEntitlement(): EntitlementState {
  const { billing, store, services, queryClient } = useRuntime();
  const entitlement = useDeviceValueQuery(CACHED_ENTITLEMENT);
  const isOnline = useIsOnline();
  // The store may have renewed the subscription, so expiry triggers a request and decides nothing.
  const isPastExpiry = useClock().now >= (entitlement?.expiresAt ?? Infinity);

  const { isFetching } = useQuery({
    queryKey: [QUERY_NAME, isPastExpiry],
    enabled: isOnline,
    async queryFn({ signal }) {
      const latestEntitlement = await billing.getEntitlement();
      // Signing out aborts the query, so one account's answer is never cached for the next.
      if (!signal.aborted) writeDeviceValue(store, CACHED_ENTITLEMENT, latestEntitlement);
      return latestEntitlement;
    },
  });

  useEffect(
    () =>
      services.appLifecycle.subscribe((state) => {
        if (state === 'active') refreshEntitlement(queryClient);
      }),
    [services, queryClient],
  );

  return { entitlement, isFetching };
}

export function refreshEntitlement(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}
