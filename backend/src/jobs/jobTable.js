// Every background job, declared as `{ name, run }` with an optional `cron` or `intervalMs`.
import { createAccountJobs } from './accounts.js';
import { createBroadcastJobs } from './broadcasts.js';
import { createCloudJobs } from './cloud.js';
import { createLibraryJobs } from './library.js';
import { createOperationsJobs } from './operations.js';
import { createTablebaseJobs } from './tablebases.js';

const JOB_FACTORIES = [
  createOperationsJobs,
  createAccountJobs,
  createCloudJobs,
  createBroadcastJobs,
  createLibraryJobs,
  createTablebaseJobs,
];

export function createJobTable(services) {
  return JOB_FACTORIES.flatMap((createJobs) => createJobs(services));
}
