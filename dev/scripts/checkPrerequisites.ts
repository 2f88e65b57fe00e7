import { runMain } from '@halflight/server/lifecycle';
import { findChromium } from '../testing/browser/chromium';
import { checkPostgres } from '../testing/postgres';

await runMain(async () => {
  await checkPostgres();
  findChromium();
});
