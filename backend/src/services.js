// Builds the services that the API and the worker hand to routes, socket events and jobs.
import { createAccessTokens } from './lib/accounts/accessTokens.js';
import { createPasswords } from './lib/accounts/passwords.js';
import { createSessions } from './lib/accounts/sessions.js';
import { createSignIn } from './lib/accounts/signIn.js';
import { createCursors } from './lib/cursors.js';
import { createQuotas } from './lib/quotas/quotas.js';
import { createSocketServer } from './lib/sockets/socketServer.js';

/** Each service may use those above it. */
export function createServices(baseServices) {
  const services = { ...baseServices };
  services.io = createSocketServer(services);
  services.cursors = createCursors(services);
  services.quotas = createQuotas(services);
  services.passwords = createPasswords(services);
  services.accessTokens = createAccessTokens(services);
  services.sessions = createSessions(services);
  services.signIn = createSignIn(services);

  return services;
}

/** Closes every service that has a `close` method, dependants first. */
export async function closeServices({ io, pool, ...services }) {
  for (const service of Object.values(services).reverse()) await service?.close?.();
  await io.sockets.adapter.close();
  await pool.end();
}
