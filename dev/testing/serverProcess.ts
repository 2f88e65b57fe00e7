import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createServerClient, type ServerClient } from './serverClient';

const DEV_SERVER_ARGUMENTS = ['--import', 'tsx', join(import.meta.dirname, '../server/main.ts')];
const LISTENING_PATTERN = /listening at (http:\/\/[\d.]+:\d+)/;
/** A developer's model provider must not receive a test's requests. */
const UNSET_COACH_VARIABLES = { COACH_BASE_URL: '', COACH_MODEL: '', COACH_API_KEY: '' };

interface ServerProcessOptions {
  databaseUrl: string;
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Arguments of `node`. Defaults to running the dev server. */
  nodeArguments?: string[];
  /** Additional environment variables. */
  environment?: Record<string, string>;
}

export interface ServerProcess extends ServerClient {
  url: string;
  port: number;
  /** Sends `signal`, SIGKILL by default. Resolves with the exit code, or null if a signal ended it. */
  kill: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a server as a child process on loopback, and resolves once it is listening. */
export async function spawnServer({
  databaseUrl,
  port = 0,
  nodeArguments = DEV_SERVER_ARGUMENTS,
  environment,
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      ...process.env,
      ...UNSET_COACH_VARIABLES,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const listeningUrl = LISTENING_PATTERN.exec(line)?.[1];
      if (listeningUrl !== undefined) resolve(listeningUrl);
    });
    child.once('exit', (code) =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
  });

  return {
    ...createServerClient(url),
    url,
    port: Number(new URL(url).port),
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
