import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const ADMIN_PATH = fileURLToPath(new URL('../../backend/src/admin/index.js', import.meta.url));

/** Runs `npm run admin -- ...commandArguments`, and returns `{ exitCode, stdout, stderr }`. */
export function runAdmin(databaseUrl, commandArguments, environment = {}) {
  const env = { ...process.env, ...environment, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [ADMIN_PATH, ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
