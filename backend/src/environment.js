import path from 'node:path';
import dotenv from 'dotenv';

/** Returns the environment variables, with unset ones filled in from backend/.env. */
export function loadEnvironment() {
  dotenv.config({ path: path.join(import.meta.dirname, '../.env'), quiet: true });
  return process.env;
}
