import { createChatCompletionsProvider } from '@halflight/server/coach/chatCompletionsProvider';
import { listenVariables, parseCoachConfig, parseEnvironment } from '@halflight/server/config';
import type { App } from '@halflight/server/http/app';
import * as z from 'zod';
import { createDevDatabase } from '../testing/postgres';
import { buildDevApp } from './buildDevApp';

/** Creates and migrates the dev database, then listens on HOST and PORT (127.0.0.1:3000). */
export async function startDevServer(): Promise<App> {
  const { HOST, PORT } = parseEnvironment(z.object(listenVariables), process.env);
  const coach = parseCoachConfig(process.env);
  const app = await buildDevApp({
    databaseUrl: await createDevDatabase(),
    ...(coach && { coachProvider: createChatCompletionsProvider(coach) }),
  });
  const url = await app.listen({ host: HOST, port: PORT });
  console.log(`Dev server listening at ${url}`);
  return app;
}
