import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY } from '../directories';
import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const PRODUCTION_ENTRY_SOURCE = '/mobile/index.ts';
const DEV_SOURCE_PATTERN =
  /^\/dev\/|\/__tests__\/|\/node_modules\/(sql\.js|better-sqlite3|react-native-web)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedFile(platform: string, extension: string): Buffer {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert(fileName, `${directory} has no ${extension} file`);
  return readFileSync(path.join(directory, fileName));
}

runExpo(MOBILE_DIRECTORY, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--output-dir',
  EXPORT_DIRECTORY,
  '--source-maps',
]);

for (const platform of PLATFORMS) {
  const bytecode = readExportedFile(platform, '.hbc');
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readExportedFile(platform, '.map').toString()),
  );

  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_MAGIC_NUMBER,
    `The ${platform} bundle is not Hermes bytecode`,
  );
  // Confirms the path format on which DEV_SOURCE_PATTERN depends.
  assert(
    sources.includes(PRODUCTION_ENTRY_SOURCE),
    `The ${platform} source map lacks ${PRODUCTION_ENTRY_SOURCE}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} sources, none from dev/`,
  );
}
