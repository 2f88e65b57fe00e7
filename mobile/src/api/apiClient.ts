import axios from 'axios';
import type * as z from 'zod';
import type { HttpTransport } from '../services/httpTransport';
import { HttpError, NetworkError, SessionChangedError } from './apiErrors';

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiRequest<ResponseBody> {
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

  async function sendWithToken<ResponseBody>(
    request: ApiRequest<ResponseBody>,
    sessionToken: string | null,
  ): Promise<ResponseBody> {
    // The `timeout` option of axios measures idle time on iOS and reports ERR_NETWORK on Android.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);

    const response = await client
      .request<unknown>({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        signal: deadline.signal,
        headers: sessionToken === null ? {} : { Authorization: `Bearer ${sessionToken}` },
      })
      .catch(() => {
        // The axios error is not kept as the cause, because it holds the token and the body.
        throw new NetworkError(formatRoute(request), deadline.signal.aborted);
      })
      .finally(() => clearTimeout(timer));

    const isSuccess = response.status >= 200 && response.status < 300;
    if (!isSuccess) throw new HttpError(formatRoute(request), response);
    return request.responseSchema.parse(response.data);
  }

  /** Neither the request nor its response may cross from one session into the next. */
  async function sendInSession<ResponseBody>(
    request: ApiRequest<ResponseBody>,
  ): Promise<ResponseBody> {
    const sessionGeneration = credentials.getSessionGeneration();
    function assertSameSession(): void {
      if (credentials.getSessionGeneration() !== sessionGeneration) {
        throw new SessionChangedError(formatRoute(request));
      }
    }

    const sessionToken = await credentials.readSessionToken();
    assertSameSession();
    try {
      return await sendWithToken(request, sessionToken).finally(assertSameSession);
    } catch (error) {
      if (error instanceof HttpError && error.status === 401) {
        await credentials.onUnauthorized(error);
      }
      throw error;
    }
  }

  return {
    sendRequest(request) {
      if (request.isAnonymous) return sendWithToken(request, null);
      if (request.sessionToken !== undefined) return sendWithToken(request, request.sessionToken);
      return sendInSession(request);
    },
  };
}

function formatRoute({ method, path }: ApiRequest<unknown>): string {
  return `${method} ${path}`;
}
