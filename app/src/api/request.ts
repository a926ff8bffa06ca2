import { AppError, type ErrorCode } from '@reefcall/core/errors';
import { REQUEST_TIMEOUT_MS } from '@reefcall/core/limits';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';

const ERROR_CODE_BY_FIREBASE_CODE: Partial<Record<string, ErrorCode>> = {
  aborted: 'contention',
  'deadline-exceeded': 'timeout',
  'not-found': 'not_found',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
  'functions/resource-exhausted': 'contention',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'storage/retry-limit-exceeded': 'unreachable',
  'storage/unauthenticated': 'unauthenticated',
  'storage/unauthorized': 'permission_denied',
};

/** Returns the `AppError` for a timeout or a known Firebase error, and any other `error` unchanged. */
export function convertToAppError(error: unknown): unknown {
  if (error instanceof TimeoutError) return new AppError('timeout', error.message);
  if (!(error instanceof FirebaseError)) return error;

  const { details } = error as { details?: { code?: ErrorCode } };
  const code = details?.code ?? ERROR_CODE_BY_FIREBASE_CODE[error.code];
  return code ? new AppError(code, error.message) : error;
}

/** Runs a Firebase request with a timeout, and rejects with an `AppError` where one applies. */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(sendRequest, timeoutMs);
  } catch (error) {
    throw convertToAppError(error);
  }
}
