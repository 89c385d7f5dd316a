import { AppError } from '@rookscout/core/contracts/errors.js';
import { computeSignature } from '../crypto.js';
import { createThreadPool } from '../threadPool.js';

// Behind a longer queue, a caller would time out before its turn.
const MAX_QUEUED_HASHES = 256;

/** bcrypt ignores all after 72 bytes, and keyboards differ in how they compose accents. */
function prehashPassword(password) {
  return computeSignature('rookscout password', password.normalize('NFKC'));
}

export function createPasswords({ settings }) {
  const threadPool = createThreadPool(new URL('./passwordWorker.js', import.meta.url));

  async function runInThread(name, task) {
    if (threadPool.queueSize >= MAX_QUEUED_HASHES) {
      throw new AppError('service_unavailable', `${MAX_QUEUED_HASHES} password checks are queued`);
    }
    return threadPool.run(task, { name });
  }

  function hashPassword(password) {
    return runInThread('hashInput', {
      input: prehashPassword(password),
      cost: settings.bcryptCost,
    });
  }

  /** Takes equally long without a `hash`, so that timing does not reveal who has an account. */
  async function verifyPassword(password, hash) {
    if (!hash) {
      await hashPassword(password);
      return false;
    }
    return runInThread('compareInput', { input: prehashPassword(password), hash });
  }

  return { hashPassword, verifyPassword, close: () => threadPool.destroy() };
}
