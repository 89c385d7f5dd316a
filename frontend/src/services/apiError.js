import { ErrorReplySchema } from '@rookscout/core/contracts/common.js';
import axios, { AxiosError } from 'axios';

const UNREACHABLE_CODES = ['offline', 'timeout', 'service_unavailable', 'invalid_reply'];
const OFFLINE_ANSWER_CODES = ['quota_exceeded', 'incompatible_reply'];
const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** A failed server call. The app words `code` through the translation key `errors.<code>`. */
export class ApiError extends Error {
  constructor(code, message, { status = null, details = {} } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Returns the body of a successful reply as `schema` reads it, or throws an ApiError. */
export function parseReply(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  // A captive portal answers 200 with a page, and a server of another version with other JSON.
  const code = typeof body === 'string' ? 'invalid_reply' : 'incompatible_reply';
  throw new ApiError(code, error.message);
}

export function toApiError(error) {
  if (!axios.isAxiosError(error)) return new ApiError('invalid_reply', error.message);
  if (axios.isCancel(error)) return new ApiError('canceled', error.message);
  if (TIMEOUT_CODES.includes(error.code)) return new ApiError('timeout', error.message);
  if (!error.response) return new ApiError('offline', error.message);

  const { status, data } = error.response;
  if (!ErrorReplySchema.safeParse(data).success) {
    return new ApiError('service_unavailable', `HTTP ${status} did not come from the API.`);
  }
  const { error: code, message, ...details } = data;
  return new ApiError(code, message, { status, details });
}

/** True when the server gave no answer, as opposed to a refusal. */
export function isUnreachableError(error) {
  return UNREACHABLE_CODES.includes(error?.code);
}

/** True when a saved reply or the offline database should answer in the server's place. */
export function allowsOfflineAnswer(error) {
  return isUnreachableError(error) || OFFLINE_ANSWER_CODES.includes(error.code);
}

/** For background calls, where an unreachable server is expected and any other error is not. */
export function warnUnlessUnreachable(error) {
  if (!isUnreachableError(error)) console.warn(error);
}
