import { COACH_ERROR_CODES } from '@halflight/core/api';
import { HttpError, NetworkError } from '../../api/apiErrors';

export type CoachFailure =
  'offline' | 'timeout' | 'declined' | 'quotaExceeded' | 'notConfigured' | 'proRequired' | 'failed';

const FAILURES_BY_ERROR_CODE = new Map<string | null, CoachFailure>([
  [COACH_ERROR_CODES.timeout, 'timeout'],
  [COACH_ERROR_CODES.declined, 'declined'],
  [COACH_ERROR_CODES.quotaExceeded, 'quotaExceeded'],
  [COACH_ERROR_CODES.notConfigured, 'notConfigured'],
  [COACH_ERROR_CODES.proRequired, 'proRequired'],
]);

export function classifyFailure(error: Error): CoachFailure {
  if (error instanceof NetworkError) return error.isTimeout ? 'timeout' : 'offline';
  const code = error instanceof HttpError ? error.code : null;
  return FAILURES_BY_ERROR_CODE.get(code) ?? 'failed';
}
