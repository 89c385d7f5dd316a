// The settings that development and tests start from.
import { randomBytes } from 'node:crypto';

export function createDevEnvironment() {
  return {
    // Refresh tokens do not depend on the secret, so a restart signs nobody out.
    AUTH_SECRET: randomBytes(32).toString('base64'),
    BCRYPT_COST: '4',
    // The replayed broadcast runs all the time, and must leave the CPU to the developer.
    BROADCAST_DEEP_NODES: '30000',
    BROADCAST_QUICK_NODES: '3000',
    CLOUD_ENGINE_HASH_MB: '64',
    CLOUD_ENGINE_SLOTS: '2',
    CLOUD_ENGINE_THREADS: '2',
    DATABASE_POOL_SIZE: '6',
    HOST: '127.0.0.1',
    MAIL_FROM: 'Rookscout <hello@rookscout.test>',
  };
}
