import { AppError, type ErrorCode } from '@reefcall/core/errors';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  account_missing: 'permission-denied',
  account_suspended: 'permission-denied',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  contention: 'aborted',
  unknown: 'internal',
};

function createHttpsError(code: ErrorCode, message: string): HttpsError {
  const status = code.startsWith('rate_limit_') ? 'resource-exhausted' : STATUS_BY_CODE[code];
  return new HttpsError(status ?? 'failed-precondition', message, { code });
}

/** Returns the error to send to the client, with the `ErrorCode` in `details.code`. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) return createHttpsError(error.code, error.message);
  if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED) {
    return createHttpsError('contention', 'Concurrent writes aborted the transaction');
  }
  logger.error('Unhandled error in a callable handler', error);
  return createHttpsError('unknown', 'Unhandled server error');
}
