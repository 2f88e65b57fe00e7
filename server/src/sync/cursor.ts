import { ApiError } from '../http/apiError';

export interface Cursor {
  epoch: string;
  /** The version of the last record that the client received. */
  version: number;
}

const CURSOR_PATTERN = /^([\da-f-]{36})\.(\d{1,15})$/;

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, version] = CURSOR_PATTERN.exec(text) ?? [];
  if (epoch === undefined) {
    throw new ApiError(400, 'invalid_request', 'since must be a cursor returned by GET /sync/pull');
  }
  return { epoch, version: Number(version) };
}
