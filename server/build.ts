import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { MIGRATIONS_DIRECTORY } from './src/db/migrateDatabase';

/** Bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_SHIM =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

const outputDirectory = process.argv[2] ?? join(import.meta.dirname, 'dist');
const migrationsOutputDirectory = join(outputDirectory, 'migrations');

await build({
  entryPoints: {
    server: join(import.meta.dirname, 'src/main.ts'),
    support: join(import.meta.dirname, 'src/support/main.ts'),
  },
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  banner: { js: REQUIRE_SHIM },
  logLevel: 'info',
});
await rm(migrationsOutputDirectory, { recursive: true, force: true });
await cp(MIGRATIONS_DIRECTORY, migrationsOutputDirectory, { recursive: true });
