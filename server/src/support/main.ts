import * as z from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../config';
import { runWithDatabase } from '../db/database';
import { runMain } from '../lifecycle';
import { parseSupportCommand } from './supportCommands';

await runMain(async () => {
  const command = parseSupportCommand(process.argv.slice(2), Date.now());
  const variables = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  console.log(await runWithDatabase(variables.DATABASE_URL, command));
});
