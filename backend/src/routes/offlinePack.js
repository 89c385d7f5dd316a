import {
  ChunkParamsSchema,
  OfflinePackReplySchema,
} from '@rookscout/core/contracts/offlinePack.js';
import { readChunk, readPack } from '../lib/offlinePack/packStore.js';

const CHUNK_TYPE = 'application/octet-stream';

export function createOfflinePackRoutes({ db }) {
  return [
    {
      method: 'get',
      path: '/offline-pack',
      summary: 'The version, size and chunk list of the offline database',
      access: 'user',
      reply: OfflinePackReplySchema,
      handler: async () => ({ pack: await readPack(db) }),
    },
    {
      method: 'get',
      path: '/offline-pack/chunks/:id',
      summary: 'One chunk of the offline database',
      access: 'subscriber',
      params: ChunkParamsSchema,
      replyType: CHUNK_TYPE,
      handler: async ({ params, response }) => {
        const bytes = await readChunk(db, params.id);
        response.type(CHUNK_TYPE).set('Cache-Control', 'no-store, no-transform').end(bytes);
      },
    },
  ];
}
