import type { ErrorResponse } from '@halflight/core/api';
import { errorCodes, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

const MAX_VALIDATION_MESSAGE_LENGTH = 500;

/** Sends every error as `{ code, message }`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = convertToApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.code(statusCode).send({ code, message, ...details } satisfies ErrorResponse);
}

export function handleNotFound(): never {
  throw new ApiError(404, 'not_found', 'No route matches the method and path');
}

/** The message of an unknown error is never relayed: Drizzle's contain SQL and its parameters. */
function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500, validation, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError(413, 'body_too_large', `body must be at most ${bodyLimit} bytes`);
  }
  if (validation) {
    // Zod's messages name fields and bounds, not the received values.
    return new ApiError(400, 'invalid_request', message.slice(0, MAX_VALIDATION_MESSAGE_LENGTH));
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(400, 'invalid_request', 'The URL is malformed or the body is not JSON');
  }
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}
