import type { AppDependencies } from '@halflight/server/buildApp';
import type { App } from '@halflight/server/http/app';
import { buildDevApp } from '../server/buildDevApp';
import { createTestDatabase, type TestDatabase } from './postgres';
import { createServerClient, type ServerClient } from './serverClient';

export interface TestServerOptions extends Partial<Omit<AppDependencies, 'databaseUrl'>> {
  /** Defaults to an ephemeral port. */
  port?: number;
}

export interface TestServer extends ServerClient {
  url: string;
  /** The running instance. `restart` replaces it. */
  readonly app: App;
  testDatabase: TestDatabase;
  /** Stops listening and keeps the database. */
  stop: () => Promise<void>;
  /** Starts a new instance on the same port and database, whether or not one is running. */
  restart: () => Promise<void>;
  /** Stops the server and drops its database. */
  close: () => Promise<void>;
}

/** Starts the dev app in this process, on loopback, with a database of its own. */
export async function startTestServer({
  port = 0,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();

  async function startApp(listenPort: number): Promise<App> {
    const newApp = await buildDevApp({ databaseUrl: testDatabase.url, ...overrides });
    await newApp.listen({ host: '127.0.0.1', port: listenPort });
    return newApp;
  }

  let app = await startApp(port).catch(async (error: unknown) => {
    await testDatabase.drop();
    throw error;
  });
  const url = app.listeningOrigin;

  async function stopApp(): Promise<void> {
    const closing = app.close();
    // A browser opens spare connections that send no request and would delay a graceful close.
    app.server.closeAllConnections();
    await closing;
  }

  return {
    ...createServerClient(url),
    url,
    get app() {
      return app;
    },
    testDatabase,
    stop: stopApp,
    async restart() {
      await stopApp();
      app = await startApp(Number(new URL(url).port));
    },
    async close() {
      await stopApp();
      await testDatabase.drop();
    },
  };
}
