/**
 * A search that could not run. `code` is 'invalid_position', with the FEN problem code in
 * `problem`, or 'engine_unavailable'.
 */
export class EngineError extends Error {
  constructor(code, message, { problem = null, cause } = {}) {
    super(message, { cause });
    this.name = 'EngineError';
    this.code = code;
    this.problem = problem;
  }
}
