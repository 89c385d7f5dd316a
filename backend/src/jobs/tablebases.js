import { BUILD_JOB_NAME } from '../lib/tablebases/dtm/buildQueue.js';

export function createTablebaseJobs({ tableBuilder }) {
  return [
    {
      name: BUILD_JOB_NAME,
      run: ({ name }, { signal }) => tableBuilder.buildTables([name], { signal }),
    },
  ];
}
