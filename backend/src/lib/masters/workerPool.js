import { Piscina } from 'piscina';

const TASKS_URL = new URL('./workerTasks.js', import.meta.url).href;

/** Runs `operation(workers)` with a pool of threads for the tasks in workerTasks.js. */
export async function withWorkerPool(threadCount, operation) {
  const pool = new Piscina({
    filename: TASKS_URL,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: Infinity,
  });

  /** Yields the task's result for each input, in order, with a bounded number in progress. */
  async function* mapInOrder(name, inputs) {
    const pending = [];
    for await (const input of inputs) {
      const result = pool.run(input, { name });
      // A rejection surfaces when its turn comes, not as an unhandled one before that.
      result.catch(() => {});
      pending.push(result);
      if (pending.length > 2 * threadCount) yield await pending.shift();
    }
    while (pending.length > 0) yield await pending.shift();
  }

  try {
    return await operation({ threadCount, mapInOrder });
  } finally {
    await pool.destroy();
  }
}
