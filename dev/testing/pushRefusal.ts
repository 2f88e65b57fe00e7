import { ERROR_CODES, pushRequestSchema } from '@halflight/core/api';
import type { TransportResponse } from './interceptedTransport';

/** Returns the response of a server that rejects every change of the push request `bodyText`. */
export function buildPushRefusal(bodyText: string, message = 'data: invalid'): TransportResponse {
  const { changes } = pushRequestSchema.parse(JSON.parse(bodyText));
  const rejectedChanges = changes.map(({ entity, id }) => ({ entity, id, message }));
  return { status: 422, data: { code: ERROR_CODES.changesRejected, message, rejectedChanges } };
}
