import { errorResponseSchema } from '@halflight/core/api';
import { MS_PER_SECOND } from '@halflight/core/time';
import type { AxiosResponse } from 'axios';

/** The request got no response. The server may still have processed it. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly isTimeout: boolean;

  constructor(route: string, isTimeout: boolean) {
    super(`${route} ${isTimeout ? 'exceeded its deadline' : 'received no response'}`);
    this.isTimeout = isTimeout;
  }
}

/** The server, or a proxy in front of it, responded with a status outside 2xx. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;
  /** Null when the body is not an API error, as in a response from a proxy. */
  readonly code: string | null;
  readonly body: unknown;
  readonly retryAfterMs: number | null;

  constructor(route: string, response: AxiosResponse<unknown>) {
    super(`${route} responded with status ${response.status}`);
    this.status = response.status;
    this.code = errorResponseSchema.safeParse(response.data).data?.code ?? null;
    this.body = response.data;
    this.retryAfterMs = parseRetryAfterMs(response.headers['retry-after']);
  }
}

/** The session ended during the request, so any response was discarded. */
export class SessionChangedError extends Error {
  override readonly name = 'SessionChangedError';

  constructor(route: string) {
    super(`The session ended during ${route}`);
  }
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: unknown): number | null {
  if (typeof header !== 'string') return null;
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * MS_PER_SECOND
    : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}
