import { MINUTE_MS } from '@rookscout/core/time.js';
import { BUILD_JOB_NAME } from '../lib/tablebases/dtm/buildQueue.js';

export function createTablebaseJobs({ tableBuilder, syzygyVerifier }) {
  return [
    {
      name: BUILD_JOB_NAME,
      run: ({ name }, { signal }) => tableBuilder.buildTables([name], { signal }),
    },
    {
      name: 'verifyNewSyzygyFiles',
      intervalMs: 5 * MINUTE_MS,
      run: (_payload, { signal }) => syzygyVerifier.verifyNewFiles(signal),
    },
  ];
}
