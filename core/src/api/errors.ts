import * as z from 'zod';

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The error codes that the app branches on. */
export const ERROR_CODES = {
  /** 401: the session token is missing, unknown or expired. */
  unauthorized: 'unauthorized',
  /** 401: the session belonged to a deleted account, so the device erases its data. */
  accountDeleted: 'account_deleted',
  /** 401: the Google ID token failed verification or was already used. */
  invalidIdToken: 'invalid_id_token',
  /** 409: the cursor is from before a backup was restored. */
  staleEpoch: 'stale_epoch',
  /** 422: the response lists `rejectedChanges`, and no change was applied. */
  changesRejected: 'changes_rejected',
  /** 429: retry after the `Retry-After` header. */
  rateLimited: 'rate_limited',
} as const;
