// Queues work for the worker processes. Usage: await jobs.add(name, payload, { transaction }).
import { sql } from 'drizzle-orm';

export function createJobQueue(db) {
  return {
    /** With `transaction`, the job exists only if that transaction commits. */
    async add(name, payload = {}, options = {}) {
      const { transaction = db, runAt, jobKey, queueName, maxAttempts, priority } = options;
      await transaction.execute(sql`
        SELECT graphile_worker.add_job(
          ${name},
          ${JSON.stringify(payload)}::json,
          queue_name => ${queueName ?? null},
          run_at => ${runAt ?? null},
          max_attempts => ${maxAttempts ?? null},
          job_key => ${jobKey ?? null},
          priority => ${priority ?? null}
        )`);
    },

    /** Their failures are in the log, and their payloads can name a user. */
    async deleteFailedJobs() {
      await db.execute(sql`
        SELECT graphile_worker.complete_jobs(array_agg(id))
        FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND locked_at IS NULL`);
    },
  };
}
