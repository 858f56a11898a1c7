import {StorageError} from '../sync/storage/guarded-storage';
import {OfflineError, ServerError} from './http.service';

/** Any error as plain data, for the store to keep and a screen to word. */
export interface Failure {
  /** `offline`, `storage`, `unexpected`, or a code of the server's or of a rule's. */
  code: string;
  message: string;
}

/** An action that one of the app's own rules forbids. Its message is for the user. */
export class RuleError extends Error {
  override name = 'RuleError';
}

const isFailure = (value: unknown): value is Failure =>
  typeof value === 'object' &&
  value !== null &&
  !(value instanceof Error) &&
  'code' in value;

export function failureOf(error: unknown): Failure {
  if (isFailure(error) || error instanceof ServerError) {
    return {code: error.code, message: error.message};
  }
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof OfflineError) {
    return {code: 'offline', message};
  }
  if (error instanceof StorageError) {
    return {code: 'storage', message};
  }
  return {code: error instanceof RuleError ? 'rule' : 'unexpected', message};
}
