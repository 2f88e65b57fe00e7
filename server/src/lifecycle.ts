import type { App } from './http/app';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
/** Longer than the slowest request, a Coach question. */
const SHUTDOWN_TIMEOUT_MS = 28_000;

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export async function runMain(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(formatError(error));
    process.exit(1);
  }
}

/** On a signal, stops accepting connections, completes the active requests and closes the pool. */
export function closeOnSignals(app: App): void {
  for (const signal of SHUTDOWN_SIGNALS) {
    process.once(signal, () => {
      app.log.info({ signal }, 'Shutting down');
      setTimeout(() => {
        app.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
        process.exit(1);
      }, SHUTDOWN_TIMEOUT_MS).unref();
      void app.close();
    });
  }
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\nCaused by: ${formatError(error.cause)}` : error.message;
}
