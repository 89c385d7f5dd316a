// Every failure that the server reports, and its HTTP status. The app words each code at
// `errors.<code>`. Usage: throw new AppError('not_found', `No file has id ${fileId}`).
// Worker threads import this file, so it stays free of zod, which is slow to load.

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_cursor: 400,
  unauthenticated: 401,
  forbidden: 403,
  subscription_required: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  storage_exceeded: 413,
  unsupported_media_type: 415,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  invalid_credentials: 401,
  session_expired: 401,
  invalid_code: 401,
  invalid_provider_token: 401,
  provider_email_unverified: 403,
  wrong_password: 403,
  invalid_receipt: 400,
  receipt_in_use: 409,
  billing_unavailable: 501,
  provider_unavailable: 503,

  // Library
  invalid_game: 400,
  no_games: 400,
  game_too_large: 413,
  import_too_large: 413,
  too_many_games: 413,
  too_many_files: 413,

  // Players
  too_many_links: 409,
  too_many_followed: 409,

  // Cloud engine
  cloud_credit_exhausted: 402,
  cloud_rate_changed: 409,
  cloud_session_ended: 409,
  cloud_unavailable: 503,
};

/** An expected failure. `message` and `details` are sent to the caller. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { ...this.details, error: this.code, message: this.message };
  }
}
