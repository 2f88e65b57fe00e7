interface ApiErrorOptions extends ErrorOptions {
  /** Additional fields of the response body. */
  details?: object;
}

/** Its `code`, `message` and `details` are sent to the client and must contain no health data. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;
  readonly code: string;
  readonly details: object;

  constructor(statusCode: number, code: string, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
    this.details = options.details ?? {};
  }
}
