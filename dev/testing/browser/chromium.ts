import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell starts no browser interface, so it is the fastest. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}
