// Two devices of one account, for the tests of sync.
import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { createTestDevice, importText } from './testLibrary.js';

export async function syncInTurn(...devices) {
  for (const device of devices) await device.syncEngine.synchronize();
}

export async function expireTombstones(server) {
  server.clock.advance(31 * DAY_MS);
  await server.runJob('purgeTombstones');
}

/** Both hold one synced game. Tests set `phone.interceptRequest` to watch or disturb its requests. */
export async function createDevicePair(server) {
  const user = await server.createUser();
  const wrapServices = ({ apiClient: { request }, ...services }) => ({
    ...services,
    apiClient: {
      request: (config) => phone.interceptRequest?.(config, request) ?? request(config),
    },
  });
  const phone = createTestDevice({ server, user, wrapServices });
  const tablet = createTestDevice({ server, user });
  const { fileId, gameIds } = await importText(phone.library, '1. e4 e5 *');
  await syncInTurn(phone, tablet);
  server.clock.advance(MINUTE_MS);
  return { user, phone, tablet, fileId, gameId: gameIds[0] };
}
