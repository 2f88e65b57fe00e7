import { closeOnSignals, runMain } from '@halflight/server/lifecycle';
import { startDevServer } from './startDevServer';

await runMain(async () => closeOnSignals(await startDevServer()));
