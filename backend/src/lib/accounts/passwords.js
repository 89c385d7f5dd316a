import { computeSignature } from '../crypto.js';
import { createThreadPool } from '../threadPool.js';

/** bcrypt ignores all after 72 bytes, and keyboards differ in how they compose accents. */
function prehashPassword(password) {
  return computeSignature('rookscout password', password.normalize('NFKC'));
}

export function createPasswords({ settings }) {
  const threadPool = createThreadPool(new URL('./passwordWorker.js', import.meta.url));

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
