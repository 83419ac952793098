import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().nullish(),
});

/** A failed request. `code` is the server's error code, `network_error`, `timeout` or `http_error`. */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The request field that the server rejected. */
  readonly field: string | null;

  constructor(details: {
    code: string;
    message: string;
    status: number | null;
    field?: string | null;
  }) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.status = details.status;
    this.field = details.field ?? null;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True when the request got no response. */
export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** True when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 408 || error.status === 429 || error.status >= 500)
  );
}

/** Converts an axios failure to an `ApiError`. Cancellations and other errors pass through. */
export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  const { response, message } = error;
  if (!response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'network_error', message, status: null });
  }
  const body = errorBodySchema.safeParse(response.data).data ?? { code: 'http_error', message };
  return new ApiError({ ...body, status: response.status });
}
