import axios from 'axios';
import type * as z from 'zod';
import type { HttpTransport } from '../services/httpTransport';
import { HttpError, NetworkError, SessionChangedError } from './apiErrors';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<ResponseBody> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  responseSchema: z.ZodType<ResponseBody>;
  timeoutMs?: number;
  /** Omits the session token. */
  isAnonymous?: boolean;
  /** Sent instead of the current session's token. */
  sessionToken?: string;
}

export interface ApiClient {
  /**
   * Rejects with a NetworkError, an HttpError, a SessionChangedError, or a ZodError for an
   * unexpected response body.
   */
  sendRequest: <ResponseBody>(request: ApiRequest<ResponseBody>) => Promise<ResponseBody>;
}

export interface ApiCredentials {
  readSessionToken: () => Promise<string | null>;
  /** Returns a number that changes whenever a session starts or ends. */
  getSessionGeneration: () => number;
  /** Called when the server rejects the current session token. */
  onUnauthorized: (error: HttpError) => Promise<void>;
}

export function createApiClient(
  { baseUrl, adapter }: HttpTransport,
  credentials: ApiCredentials,
): ApiClient {
  const client = axios.create({ baseURL: baseUrl, adapter, validateStatus: () => true });

  return {
    async sendRequest(request) {
      const { method, path, query, body, responseSchema, timeoutMs } = request;
      const route = `${method} ${path}`;
      const sessionGeneration = credentials.getSessionGeneration();
      const isSessionBound = !request.isAnonymous && request.sessionToken === undefined;
      const sessionToken = isSessionBound
        ? await credentials.readSessionToken()
        : request.sessionToken;
      // The `timeout` option of axios measures idle time on iOS and reports ERR_NETWORK on Android.
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), timeoutMs ?? DEFAULT_TIMEOUT_MS);

      const response = await client
        .request<unknown>({
          method,
          url: path,
          params: query,
          data: body,
          signal: deadline.signal,
          headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
        })
        .catch(() => {
          // The axios error is not kept as the cause, because it holds the token and the body.
          throw new NetworkError(route, deadline.signal.aborted);
        })
        .finally(() => clearTimeout(timer));

      if (isSessionBound && sessionGeneration !== credentials.getSessionGeneration()) {
        throw new SessionChangedError(route);
      }
      if (response.status >= 200 && response.status < 300) {
        return responseSchema.parse(response.data);
      }

      const error = new HttpError(route, response);
      if (error.status === 401 && isSessionBound) await credentials.onUnauthorized(error);
      throw error;
    },
  };
}
