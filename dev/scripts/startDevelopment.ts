import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runMain } from '@halflight/server/lifecycle';
import { DEV_DIRECTORY } from '../directories';
import { startDevServer } from '../server/startDevServer';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';

await runMain(async () => {
  const app = await startDevServer();
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', ...process.argv.slice(2)],
    {
      cwd: DEV_DIRECTORY,
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_DEV_API_PORT: new URL(app.listeningOrigin).port,
      },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => metro.kill(signal));

  await once(metro, 'exit');
  await app.close();
  process.exitCode = metro.exitCode ?? 0;
});
