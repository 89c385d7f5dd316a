import { jest } from '@jest/globals';
import { createLocalBilling } from '../../../dev/billing/localBilling.js';
import { createAccount } from '../../../frontend/src/services/account.js';
import { createApiClient } from '../../../frontend/src/services/apiClient.js';
import { createResponseCache } from '../../../frontend/src/services/responseCache.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { createSubscription } from '../../../frontend/src/services/subscription.js';
import { FIXED_PASSWORD, FIXED_USER } from '../../support/fixedRecords.js';
import { startMemoryServer } from '../../support/memoryServer.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

/** Starts the account services as the app does. */
export async function startAccountServices({ apiUrl, storage }) {
  const services = { apiUrl, storage, billing: createLocalBilling(storage) };
  services.sessionStore = createSessionStore(services);
  services.apiClient = createApiClient(services);
  services.responseCache = createResponseCache(services);
  services.account = createAccount(services);
  services.subscription = createSubscription(services);
  await services.sessionStore.restoreSession();
  return services;
}

/** Gives each test signed-in services, beside a new in-memory `server`. */
export function useSignedInDevice() {
  const device = {
    async restart() {
      Object.assign(device, await startAccountServices(device));
    },
  };

  beforeEach(async () => {
    device.server = await startMemoryServer();
    Object.assign(device, { apiUrl: device.server.url, storage: createMemoryStorage() });
    await device.restart();
    await device.account.signIn({ email: FIXED_USER.email, password: FIXED_PASSWORD });
    device.server.calls.length = 0;
  });

  afterEach(() => {
    jest.useRealTimers();
    return device.server.close();
  });

  return device;
}
