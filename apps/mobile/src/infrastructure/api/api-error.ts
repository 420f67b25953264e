import type { Schemas } from './types';

type ErrorResponse = Schemas['ErrorResponse'];

export type ErrorCode = ErrorResponse['code'] | 'network_error';
export type ErrorDetails = NonNullable<ErrorResponse['details']>;

/** A failed request. `message` holds only the status and code, so a crash report may include it. */
export class ApiError extends Error {
  constructor(
    /** 0 when there was no response. */
    readonly status: number,
    readonly code: ErrorCode,
    readonly fieldErrors: Record<string, ErrorCode> = {},
    readonly details: ErrorDetails = {},
  ) {
    super(`Request failed with status ${status} and code ${code}.`);
  }

  get isRetryable(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function createNetworkError(): ApiError {
  return new ApiError(0, 'network_error');
}

/** `body` is the parsed response. One from a proxy is not in the API's error format. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, fieldErrors, details } = Object(body) as Partial<ErrorResponse>;
  const proxyCode = status === 413 ? 'payload_too_large' : 'internal_error';
  return new ApiError(status, code ?? proxyCode, fieldErrors ?? {}, details ?? {});
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
