import { setImmediate } from 'node:timers/promises';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { ExplorerReplySchema } from '@rookscout/core/contracts/explorer.js';
import { isUnreachableError } from '../../../frontend/src/services/apiError.js';
import { requestWithCache } from '../../../frontend/src/services/requestWithCache.js';
import { FIXED_EXPLORER_REPLY } from '../../support/fixedRecords.js';
import { useSignedInDevice } from '../accounts/accountServices.js';

const EXPLORER_QUERY = {
  url: '/explorer',
  params: { fen: START_FEN },
  schema: ExplorerReplySchema,
  spendsQuota: true,
};

const device = useSignedInDevice();

/** Sends the query, and returns the idempotency key that the server received. */
async function sendQuery({ isReplyLost }) {
  let key;
  device.server.overrides.set('GET /explorer', (request, response) => {
    key = request.get('idempotency-key');
    return isReplyLost ? request.socket.destroy() : response.json(FIXED_EXPLORER_REPLY);
  });
  await Promise.allSettled([device.apiClient.request(EXPLORER_QUERY)]);
  return key;
}

function answerAsAnotherVersion() {
  device.server.overrides.set('GET /explorer', (_, response) => response.json({ total: 3 }));
}

test('a counted query keeps its idempotency key after a lost reply and a restart', async () => {
  const firstKey = await sendQuery({ isReplyLost: true });
  await device.restart();

  const secondKey = await sendQuery({ isReplyLost: false });

  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test('a counted query gets a new idempotency key once it is answered', async () => {
  const firstKey = await sendQuery({ isReplyLost: false });

  expect(await sendQuery({ isReplyLost: false })).not.toBe(firstKey);
});

test('a server of another version is not reported as unreachable', async () => {
  answerAsAnotherVersion();

  const error = await device.apiClient.request(EXPLORER_QUERY).catch((reason) => reason);

  expect([error.code, isUnreachableError(error)]).toEqual(['incompatible_reply', false]);
});

test('a saved reply stands in for that of a server of another version', async () => {
  await requestWithCache(device, { ...EXPLORER_QUERY, maxAgeMs: 0 });
  // The reply is saved in the background.
  await setImmediate();
  answerAsAnotherVersion();

  const { data } = await requestWithCache(device, { ...EXPLORER_QUERY, maxAgeMs: 0 });

  expect(data).toMatchObject({ games: FIXED_EXPLORER_REPLY.games, cachedAt: expect.any(Number) });
});
