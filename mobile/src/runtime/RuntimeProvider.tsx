import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import type { Runtime } from './createRuntime';
import { LocalizationProvider } from './LocalizationProvider';
import { RuntimeContext } from './runtimeContext';

/** Provides `runtime` and runs its foreground work while mounted. */
export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const { environment, syncEngine, session, queryClient, services } = runtime;

  useEffect(() => environment.start(), [environment]);
  useEffect(() => syncEngine.start(), [syncEngine]);
  useEffect(() => services.fileSystem.deleteTemporaryFiles(), [services]);
  useEffect(
    () =>
      session.state.subscribe(({ status }) => {
        if (status !== 'signedOut') return;
        // Database queries refresh themselves. Those without meta hold the account's server data.
        queryClient.removeQueries({ predicate: (query) => query.meta === undefined });
        services.fileSystem.deleteTemporaryFiles();
      }),
    [session, queryClient, services],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <LocalizationProvider>{children}</LocalizationProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
