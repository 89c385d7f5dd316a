import { createLocalBilling } from '../../../dev/billing/localBilling.js';
import { createAccount } from '../../../frontend/src/services/account.js';
import { createApiClient } from '../../../frontend/src/services/apiClient.js';
import { createResponseCache } from '../../../frontend/src/services/responseCache.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { createSubscription } from '../../../frontend/src/services/subscription.js';
import { FIXED_PASSWORD, FIXED_USER } from '../../support/fixedRecords.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';

/** Starts the account services as the app does. Passing earlier services restarts that device. */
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

export async function startSignedInServices(server) {
  const services = await startAccountServices({
    apiUrl: server.url,
    storage: createMemoryStorage(),
  });
  await services.account.signIn({ email: FIXED_USER.email, password: FIXED_PASSWORD });
  server.calls.length = 0;
  return services;
}
