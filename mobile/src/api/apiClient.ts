import axios from 'axios';
import type * as z from 'zod';
import type { HttpTransport } from '../services/httpTransport';
import { HttpError, NetworkError } from './apiErrors';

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
}

export interface ApiClient {
  /** Rejects with a NetworkError, an HttpError, or a ZodError for an unexpected response body. */
  sendRequest: <ResponseBody>(request: ApiRequest<ResponseBody>) => Promise<ResponseBody>;
}

export interface ApiCredentials {
  getSessionToken: () => string | null;
  /** Called when the server rejects the current session token. */
  onUnauthorized: (error: HttpError) => void;
}

export function createApiClient(
  { baseUrl, adapter }: HttpTransport,
  credentials: ApiCredentials,
): ApiClient {
  const client = axios.create({ baseURL: baseUrl, adapter, validateStatus: () => true });

  return {
    async sendRequest({ method, path, query, body, responseSchema, timeoutMs, isAnonymous }) {
      const route = `${method} ${path}`;
      const sessionToken = isAnonymous ? null : credentials.getSessionToken();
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
          headers: sessionToken === null ? {} : { Authorization: `Bearer ${sessionToken}` },
        })
        .catch(() => {
          // The axios error is not kept as the cause, because it holds the token and the body.
          throw new NetworkError(route, deadline.signal.aborted);
        })
        .finally(() => clearTimeout(timer));

      if (response.status >= 200 && response.status < 300)
        return responseSchema.parse(response.data);

      const error = new HttpError(route, response);
      const usedCurrentToken =
        sessionToken !== null && sessionToken === credentials.getSessionToken();
      if (error.status === 401 && usedCurrentToken) credentials.onUnauthorized(error);
      throw error;
    },
  };
}
