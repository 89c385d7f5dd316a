// Every background job, declared as `{ name, run }` with an optional `cron` or `intervalMs`.
import { createAccountJobs } from './accounts.js';

const JOB_FACTORIES = [createAccountJobs];

export function createJobTable(services) {
  return JOB_FACTORIES.flatMap((createJobs) => createJobs(services));
}
