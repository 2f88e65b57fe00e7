import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  type LogLevel,
} from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Receives one JSON line per entry. Defaults to standard output. */
  stream?: { write: (line: string) => void };
}

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** Logs hold no header, body, query string, client address or error message. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return { ...options, serializers: { req: serializeRequest, err: serializeError } };
}

/** Logs one line per request. Fastify's default is two, and each line is a synchronous write. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` logs the request.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...entry, err: error }, 'Response failed');
    else request.log.info(entry, 'Request completed');
  }
}

function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Drops the message, which can quote SQL parameters or a request body, and keeps the stack frames. */
function serializeError(error: unknown): SerializedError {
  const message = '[redacted]';
  if (!(error instanceof Error)) return { type: typeof error, message, stack: '' };

  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    message,
    stack: stackFrames.join('\n'),
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
