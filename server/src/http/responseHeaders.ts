import fastifyHelmet from '@fastify/helmet';
import type { App } from './app';

export async function registerResponseHeaders(app: App): Promise<void> {
  await app.register(fastifyHelmet, {
    // The API serves no page, so it allows nothing. Helmet also rebuilds the policy per request.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    void reply.header('Cache-Control', 'no-store');
    // A connection that stays alive after its last response would delay a graceful shutdown.
    if (!app.server.listening) void reply.header('Connection', 'close');
    done(null, payload);
  });
}
