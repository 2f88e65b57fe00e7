import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's services or asking for an account. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Throws an error with the command's output if it fails. */
export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
