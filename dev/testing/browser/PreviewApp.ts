import type { Page } from '@playwright/test';
import { API_URL_STORAGE_KEY } from '../../mobile/devApiUrl';
import { convertToWrites, type DiaryRecords } from '../diaryBuilders';
import type { TestServer } from '../server';
import { TEST_CLOCK } from '../testClock';

interface OpenOptions {
  /** Pushed to the server before the sign-in, so that the app pulls them. */
  records?: DiaryRecords;
  isPro?: boolean;
  path?: string;
}

/** One device that runs the browser preview against `server`. */
export class PreviewApp {
  readonly page: Page;
  private readonly server: TestServer;

  constructor(page: Page, server: TestServer) {
    this.page = page;
    this.server = server;
  }

  /** Opens a fresh install, with the browser's clock running from TEST_CLOCK. */
  async launch(): Promise<void> {
    await this.page.clock.install({ time: TEST_CLOCK.now });
    await this.page.addInitScript(({ key, url }) => localStorage.setItem(key, url), {
      key: API_URL_STORAGE_KEY,
      url: this.server.url,
    });
    await this.page.goto('/');
  }

  async signIn(accountName = 'Empty account'): Promise<void> {
    await this.page.getByRole('checkbox', { name: 'I am 18 or older' }).check();
    await this.page.getByRole('checkbox', { name: 'I understand this is a diary' }).check();
    await this.pressButton('Continue with Google');
    await this.page.getByRole('button', { name: accountName }).click();
  }

  /** Launches, signs in, waits for the first sync and navigates to `path`. */
  async open({ records = {}, isPro = false, path }: OpenOptions = {}): Promise<void> {
    const { sessionToken } = await this.server.signIn('empty');
    await this.server.pushWrites(sessionToken, convertToWrites(records), 1);
    if (isPro) {
      await this.server.app.inject({
        method: 'POST',
        url: '/dev/entitlement',
        headers: { authorization: `Bearer ${sessionToken}` },
        body: { plan: 'annual' },
      });
    }

    await this.launch();
    // The analytics choice is pushed only after the first pull has finished.
    const firstPush = this.page.waitForResponse('**/sync/push');
    await this.signIn();
    await firstPush;
    if (path) await this.navigateTo(path);
  }

  async navigateTo(path: string): Promise<void> {
    await this.page.evaluate((href) => window.halflight.navigate(href), path);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async enterText(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Fills the open picker. `value` is YYYY-MM-DD, HH:mm or YYYY-MM-DDTHH:mm, by its mode. */
  async pickDateTime(value: string): Promise<void> {
    await this.page.getByRole('dialog').locator('input').last().fill(value);
    await this.pressButton('Done');
  }
}
