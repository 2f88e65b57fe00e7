import { requireSession } from '../auth/authentication';
import type { App } from '../http/app';
import { deleteUser } from './userRepository';

export function registerAccountRoutes(app: App): void {
  app.delete('/account', async (request, reply) => {
    const { userId } = requireSession(request);
    await deleteUser(app.database, userId);
    // Support repeats the deletion from this entry after restoring an earlier backup.
    request.log.info({ userId }, 'Account deleted');
    return reply.code(204).send();
  });
}
