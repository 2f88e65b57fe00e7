import { useCallback, useEffect, useState } from 'react';
import type { Runtime } from '../../runtime';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

export function useStartup(loadRuntime: () => Promise<Runtime>): {
  startup: Startup;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  const runStartup = useCallback(() => {
    loadRuntime().then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) => {
        console.warn('Failed to create the runtime', error);
        setStartup({ status: 'failed', error });
      },
    );
  }, [loadRuntime]);

  useEffect(runStartup, [runStartup]);
  return { startup, retryStartup: runStartup };
}
