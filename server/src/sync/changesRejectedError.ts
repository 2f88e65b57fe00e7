import { ERROR_CODES, type RejectedChange } from '@halflight/core/api';
import { ApiError } from '../http/apiError';

export function createChangesRejectedError(rejectedChanges: RejectedChange[]): ApiError {
  return new ApiError(
    422,
    ERROR_CODES.changesRejected,
    'No change was applied; see rejectedChanges',
    {
      details: { rejectedChanges },
    },
  );
}
