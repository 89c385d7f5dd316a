// A test server's pack has one chunk of players, so these tests serve their own.
import { buildSearchTerms } from '@rookscout/core/players/searchProbes.js';
import { openPackDatabase } from '../../../frontend/src/services/offlineDatabase/packDatabase.js';
import { downloadBatches } from '../../../frontend/src/services/offlineDatabase/packDownload.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';

const NAMES = ['Berg, Anna', 'Berg, Erik', 'Berg, Olaf'];
const CHUNKS = NAMES.map((_, id) => ({ id, kind: 'players', sizeBytes: 100, sha256: 'digest' }));

function encodePlayerChunk(chunkId) {
  const name = NAMES[chunkId];
  const row = [chunkId + 1, name, ...Array(7).fill(null), 0, 0, buildSearchTerms({ name })];
  return Buffer.from(JSON.stringify([row]));
}

async function downloadPlayers({ failingChunkId } = {}) {
  async function downloadChunk({ url }) {
    const chunkId = Number(url.split('/').at(-1));
    if (chunkId === failingChunkId) throw new Error('Connection reset');
    return { status: 200, bytes: encodePlayerChunk(chunkId), sha256: 'digest' };
  }
  const services = {
    apiClient: { getAccessToken: async () => 'token' },
    fileSystem: { getFreeBytes: async () => Infinity, downloadChunk },
  };
  const packDatabase = openPackDatabase(() => openTestDatabase(), 'base');
  const batches = [await packDatabase.listMissingChunks({ chunks: CHUNKS })];
  const options = { packDatabase, batches, onProgress() {}, onStored() {} };
  const [{ reason: error }] = await Promise.allSettled([downloadBatches(services, options)]);
  return { packDatabase, error };
}

test('the players of every chunk in a batch can be found', async () => {
  const { packDatabase } = await downloadPlayers();
  const { players } = await packDatabase.reader.searchPlayers({ name: 'Berg' });
  expect(players.map(({ name }) => name).sort()).toEqual(NAMES);
});

test('an interrupted batch keeps the chunks that arrived', async () => {
  const { packDatabase, error } = await downloadPlayers({ failingChunkId: 2 });
  expect(error.code).toBe('offline');
  expect(await packDatabase.listMissingChunks({ chunks: CHUNKS })).toEqual([CHUNKS[2]]);
});
