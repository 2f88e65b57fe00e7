import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { DEV_DIRECTORY, OUTPUT_DIRECTORY } from '../../directories';
import { runExpo } from '../../scripts/expoCli';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Playwright's global setup. Builds and serves the preview, unless PREVIEW_URL names a running one. */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  runExpo(DEV_DIRECTORY, [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  // A TCP server's address is never a pipe name.
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
