import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

const NO_RESPONSE_STATUS = 0;

/** A failed request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  /** A body that is not the API's error, such as a proxy's HTML page, gets the code `internal`. */
  static fromResponse(status: number, body: unknown): ApiError {
    const { data } = errorBodySchema.safeParse(body);
    return data
      ? new ApiError(status, data.code, data.message, data.details)
      : new ApiError(status, 'internal', `request failed with status ${status}`);
  }

  static fromNetworkFailure(): ApiError {
    return new ApiError(NO_RESPONSE_STATUS, 'no_connection', 'request got no response');
  }

  static fromMissingFile(): ApiError {
    return new ApiError(NO_RESPONSE_STATUS, 'file_missing', 'the file to upload no longer exists');
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True for a timeout, a network failure or a 5xx, after which the same request may succeed. */
export function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'no_connection' || error.status >= 500);
}
