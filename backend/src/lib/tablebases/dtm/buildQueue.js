// Queues the tables that the worker builds by itself, one at a time.
import { listTableNames } from '../material.js';
import { listMissingTables } from './tableBuilder.js';

export const BUILD_JOB_NAME = 'buildDtmTable';
export const MAX_AUTOMATIC_PIECES = 4;

// The queue runs lower numbers first, and other jobs have 0.
const REQUESTED_PRIORITY = 1;
const BACKGROUND_PRIORITY = 2;

function queueTable(jobs, name, priority) {
  const options = { queueName: BUILD_JOB_NAME, jobKey: `${BUILD_JOB_NAME} ${name}`, priority };
  return jobs.add(BUILD_JOB_NAME, { name }, options);
}

/** Moves the table that a user is waiting for to the front of the queue. */
export const queueRequestedTable = (jobs, name) => queueTable(jobs, name, REQUESTED_PRIORITY);

/** Queues the missing tables, smallest first. Entry points call it at start. */
export async function queueMissingTables({ db, jobs, settings }) {
  const names = listTableNames(settings.tablebasePrebuiltPieces);
  for (const name of await listMissingTables(db, names)) {
    await queueTable(jobs, name, BACKGROUND_PRIORITY);
  }
}
