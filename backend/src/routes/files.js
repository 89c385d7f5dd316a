import { pipeline } from 'node:stream/promises';
import {
  IdParamsSchema,
  ImportQuerySchema,
  ImportReplySchema,
  ImportReservationSchema,
  MAX_IMPORT_BYTES,
  PGN_MIME_TYPE,
  PositionSearchReplySchema,
  PositionSearchSchema,
} from '@rookscout/core/contracts/library.js';
import { exportFile } from '../lib/library/exportFile.js';
import { importGames } from '../lib/library/importGames.js';
import { releaseImport, reserveImport } from '../lib/library/reserveImport.js';
import { searchPosition } from '../lib/library/searchPosition.js';

const IMPORT_RATE_LIMIT = { points: 1000, durationSeconds: 3600 };

export function createFileRoutes(services) {
  return [
    {
      method: 'post',
      path: '/import',
      summary: 'Import a PGN file into a new or an existing file',
      access: 'user',
      query: ImportQuerySchema,
      bodyType: PGN_MIME_TYPE,
      maxBodyBytes: MAX_IMPORT_BYTES,
      rateLimit: IMPORT_RATE_LIMIT,
      reply: ImportReplySchema,
      handler: ({ user, query, body }) => importGames(services, user, { ...query, bytes: body }),
    },
    {
      method: 'put',
      path: '/imports/:id/reservation',
      summary: 'Reserve storage for an import that will be sent in parts',
      access: 'user',
      params: IdParamsSchema,
      body: ImportReservationSchema,
      rateLimit: IMPORT_RATE_LIMIT,
      reply: ImportReservationSchema,
      handler: ({ user, params, body }) => reserveImport(services, user, { ...params, ...body }),
    },
    {
      method: 'delete',
      path: '/imports/:id/reservation',
      summary: 'Release the storage of a cancelled import',
      access: 'user',
      params: IdParamsSchema,
      reply: ImportReservationSchema,
      handler: ({ user, params }) => releaseImport(services, user, params),
    },
    {
      method: 'get',
      path: '/files/:id/export',
      summary: 'The games of a file as PGN',
      access: 'user',
      params: IdParamsSchema,
      replyType: PGN_MIME_TYPE,
      async handler({ user, params, response }) {
        const { name, chunks } = await exportFile(services, user, params.id);
        response.attachment(`${name.replace(/[/\\]/g, '-')}.pgn`);
        response.type(`${PGN_MIME_TYPE}; charset=utf-8`);
        await pipeline(chunks, response);
      },
    },
    {
      method: 'post',
      path: '/positions/search',
      summary: "A page of the user's games that reach a position",
      access: 'user',
      body: PositionSearchSchema,
      reply: PositionSearchReplySchema,
      handler: ({ user, body }) => searchPosition(services, user, body),
    },
  ];
}
