import { createRemoteJWKSet } from 'jose';
import { GOOGLE_KEYS_URL } from './auth/googleIdToken';
import { buildApp } from './buildApp';
import { createChatCompletionsProvider } from './coach/chatCompletionsProvider';
import { parseServerConfig } from './config';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits';
import { closeOnSignals, runMain } from './lifecycle';

await runMain(async () => {
  const { databaseUrl, googleClientIds, coach, trustedProxies, host, port } = parseServerConfig(
    process.env,
  );
  const app = await buildApp({
    databaseUrl,
    google: { clientIds: googleClientIds, getKey: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)) },
    coachProvider: coach && createChatCompletionsProvider(coach),
    trustedProxies,
    rateLimits: DEFAULT_RATE_LIMITS,
    log: { level: 'info' },
    getNow: Date.now,
  });
  closeOnSignals(app);
  await app.listen({ host, port });
});
