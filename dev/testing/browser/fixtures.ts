import { test as baseTest, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '../server';
import { captureScreenshots } from './captureScreenshots';
import { PreviewApp } from './PreviewApp';

interface Fixtures {
  /** The dev server, on a database of its own. */
  server: TestServer;
  app: PreviewApp;
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  async server({}, provideFixture) {
    const server = await startTestServer();
    await provideFixture(server);
    await server.close();
  },

  async app({ page, server }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(new PreviewApp(page, server));
    expect(uncaughtErrors).toEqual([]);
  },

  async captureScreen({ page }, provideFixture) {
    await provideFixture((name) => captureScreenshots(page, name));
  },
});

export { expect };
