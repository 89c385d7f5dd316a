import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { computeSignature } from '../crypto.js';
import { MINUTE_MS } from '../time.js';

/** bcrypt ignores all after 72 bytes, and keyboards differ in how they compose accents. */
function prehashPassword(password) {
  return computeSignature('rookscout password', password.normalize('NFKC'));
}

export function createPasswords({ settings }) {
  const threadPool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: MINUTE_MS,
  });

  function hashPassword(password) {
    const task = { input: prehashPassword(password), cost: settings.bcryptCost };
    return threadPool.run(task, { name: 'hashInput' });
  }

  /** Takes equally long without a `hash`, so that timing does not reveal who has an account. */
  async function verifyPassword(password, hash) {
    if (!hash) {
      await hashPassword(password);
      return false;
    }
    return threadPool.run({ input: prehashPassword(password), hash }, { name: 'compareInput' });
  }

  return { hashPassword, verifyPassword, close: () => threadPool.destroy() };
}
