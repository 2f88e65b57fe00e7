import { useState } from 'react';
import { useRuntime } from '../../runtime';

interface SyncRefresh {
  /** True only during a sync that `onRefresh` requested. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the `refresh` prop of a screen. */
export function useSyncRefresh(): SyncRefresh {
  const { syncEngine } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    // RefreshControl hides its indicator unless `refreshing` becomes true in the same render.
    setIsRefreshing(true);
    void syncEngine.syncNow().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh: startRefresh };
}
