import type { HttpTransport } from '@halflight/mobile/src/services/httpTransport';
import axios, { AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const PULL_ROUTE = 'GET /sync/pull';
export const PUSH_ROUTE = 'POST /sync/push';

export type TransportResponse = Pick<AxiosResponse<unknown>, 'status'> &
  Partial<Pick<AxiosResponse<unknown>, 'data' | 'headers'>>;

interface InterceptedRequest {
  /** The method and the path, such as "GET /sync/pull". */
  route: string;
  authorization: unknown;
  bodyText: string;
  /** Sends the request to the server, with `bodyText` in place of its body if given. */
  forward: (bodyText?: string) => Promise<TransportResponse>;
}

/** A handler that throws simulates a request that receives no response. */
type RequestHandler = (
  request: InterceptedRequest,
) => TransportResponse | Promise<TransportResponse>;

export interface InterceptedTransport extends HttpTransport {
  /** Handles `route` until the returned function is called. The latest handler takes precedence. */
  intercept: (route: string, handler: RequestHandler) => () => void;
  interceptOnce: (route: string, handler: RequestHandler) => void;
  listRequests: (route: string) => InterceptedRequest[];
}

/** Records every request. One that no handler intercepts goes to `serverUrl`, or fails if that is null. */
export function createInterceptedTransport(serverUrl: string | null): InterceptedTransport {
  const interceptors = new Set<{ route: string; handler: RequestHandler }>();
  const requests: InterceptedRequest[] = [];

  function intercept(route: string, handler: RequestHandler): () => void {
    const interceptor = { route, handler };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: InterceptedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      authorization: config.headers.get('Authorization'),
      bodyText: typeof config.data === 'string' ? config.data : '',
      forward: (bodyText) =>
        serverUrl === null
          ? dropRequest(request)
          : axios.getAdapter('http')({ ...config, data: bodyText ?? request.bodyText }),
    };
    requests.push(request);
    const interceptor = [...interceptors].findLast(({ route }) => route === request.route);
    const response = await Promise.race([
      interceptor ? interceptor.handler(request) : request.forward(),
      rejectOnAbort(config),
    ]);
    return { config, statusText: '', data: '', headers: new AxiosHeaders(), ...response };
  }

  return {
    baseUrl: serverUrl ?? '',
    adapter: sendRequest,
    intercept,
    interceptOnce(route, handler) {
      const stopIntercepting = intercept(route, (request) => {
        stopIntercepting();
        return handler(request);
      });
    },
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}

export function dropRequest({ route }: InterceptedRequest): never {
  throw new Error(`The request to ${route} was dropped`);
}

export async function dropResponse({ route, forward }: InterceptedRequest): Promise<never> {
  await forward();
  throw new Error(`The response of ${route} was dropped`);
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener?.('abort', () => reject(new Error('The request was aborted')));
  });
}
