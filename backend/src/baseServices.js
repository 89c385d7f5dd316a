import { connectDatabase } from '../db/connection.js';
import { createJobQueue } from './lib/jobQueue.js';
import { createLogger } from './lib/logger.js';
import { systemClock } from './lib/time.js';

/** The services that need no secret, which is all that admin commands get. */
export function createBaseServices({ settings, clock = systemClock, logger = createLogger() }) {
  const { db, pool } = connectDatabase(settings, logger);
  return { settings, clock, logger, db, pool, jobs: createJobQueue(db) };
}
