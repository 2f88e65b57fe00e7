import * as z from 'zod';

export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_ACCOUNT_RECORD_COUNT = 500_000;
/** The message of a change that was rejected because the account is full. */
export const RECORD_LIMIT_MESSAGE = `account: the limit of ${MAX_ACCOUNT_RECORD_COUNT} records is reached`;

/**
 * Only the envelope of a change. Its content is validated per change with `parseChange`, so
 * that an invalid change is reported by id instead of failing the whole request.
 */
const changeEnvelopeSchema = z.object({
  entity: z.string(),
  id: z.string(),
  updatedAt: z.number(),
  deleted: z.boolean(),
  /** Null or absent in a tombstone. */
  data: z.unknown().optional(),
});
export type ChangeEnvelope = z.infer<typeof changeEnvelopeSchema>;

export const pushRequestSchema = z.object({
  changes: z.array(changeEnvelopeSchema).max(MAX_PUSH_CHANGE_COUNT),
});

export const pushResponseSchema = z.object({});

export const pushRejectionSchema = z.object({
  code: z.string(),
  message: z.string(),
  rejectedChanges: z.array(z.object({ entity: z.string(), id: z.string(), message: z.string() })),
});
export type RejectedChange = z.infer<typeof pushRejectionSchema>['rejectedChanges'][number];

export const pullQuerySchema = z.object({ since: z.string().optional() });

export const pullResponseSchema = z.object({
  changes: z.array(changeEnvelopeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
