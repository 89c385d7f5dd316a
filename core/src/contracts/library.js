// A user's folders, files and games: sync, import, export and position search.
// Times here are milliseconds since the Unix epoch, because devices compare and increment them.
import { z } from 'zod';
import { MAX_GAME_LENGTH } from '../chess/pgnLimits.js';
import { ColorSchema, FenTextSchema } from './common.js';

export const MAX_IMPORT_GAME_COUNT = 5000;
export const MAX_IMPORT_BYTES = 64 * 1024 * 1024;
export const MAX_CONTAINER_COUNT = 20_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_REVIEW_LENGTH = 500_000;
export const MAX_SYNC_RECORD_COUNT = 500;
export const MAX_SYNC_PAGE_BYTES = 1024 * 1024;
export const MAX_INDEX_ENTRY = 2 ** 31 - 1;
export const PGN_MIME_TYPE = 'application/x-chess-pgn';
export const IMPORT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1256',
  'koi8-r',
  'macintosh',
  'utf-16le',
];

const IdSchema = z.string().regex(/^[\w-]{1,64}$/);
const CountSchema = z
  .int()
  .min(0)
  .max(2 ** 50);
const RepertoireColorSchema = ColorSchema.nullable();
const ReviewSchema = z.record(z.string(), z.unknown()).nullable();

/**
 * A point in the history of a library, or '' for none. A device sends the last one that it received,
 * by which the server notices that a restore from a backup has lost that point.
 */
const CheckpointSchema = z.string().regex(/^(\d{1,15}-\d{1,15})?$/);

export const LibraryNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^[^\0\r\n]*$/);

export const IdParamsSchema = z.object({ id: IdSchema });

const FolderSchema = z.object({
  id: IdSchema,
  parentId: IdSchema.nullable(),
  name: z.string(),
  deleted: z.boolean(),
  updatedAt: CountSchema,
});

const FileSchema = FolderSchema.omit({ parentId: true }).extend({
  folderId: IdSchema.nullable(),
  repertoireColor: RepertoireColorSchema,
  gameCount: CountSchema,
  sizeBytes: CountSchema,
});

/** `pgn` is null in a tombstone, and is left out when the caller already has this revision. */
const GameSchema = z.object({
  id: IdSchema,
  fileId: IdSchema.nullable(),
  sortKey: CountSchema,
  pgn: z.string().nullish(),
  review: ReviewSchema,
  conflictOf: IdSchema.nullable(),
  deleted: z.boolean(),
  revision: CountSchema,
  updatedAt: CountSchema,
  fieldsUpdatedAt: CountSchema,
});

/** `changedAt` has a time for each changed field. Without it, all fields changed at `updatedAt`. */
const EditSchema = z.object({
  updatedAt: CountSchema,
  changedAt: z.record(z.string(), CountSchema).optional(),
});

/** Marks an edit as part of an import: see core/src/library/importRules.js. */
const importShape = { importId: IdSchema.optional(), importBytes: CountSchema.default(0) };

const ContainerEditSchema = EditSchema.extend({
  id: IdSchema,
  name: LibraryNameSchema,
  deleted: z.boolean().default(false),
});

/** `sequence` orders the edits of one `writerId`, so that a late duplicate changes nothing. */
const GameVersionSchema = EditSchema.extend({
  baseRevision: CountSchema.optional(),
  sequence: CountSchema.optional(),
  /** In a deletion, the `hashText` of the PGN that the user deleted. That version is no conflict. */
  deletedPgnHash: z.int32().optional(),
});

const GameFieldsSchema = GameVersionSchema.extend({
  fileId: IdSchema,
  /** Names the file if the server does not have it. */
  fileName: LibraryNameSchema.optional(),
  sortKey: CountSchema.optional(),
  /** Left out, the moves stay as they are. */
  pgn: z.string().max(MAX_GAME_LENGTH).optional(),
  review: ReviewSchema.refine(
    (review) => JSON.stringify(review).length <= MAX_REVIEW_LENGTH,
  ).optional(),
  conflictOf: IdSchema.nullish(),
});

const writerShape = { writerId: IdSchema.optional(), checkpoint: CheckpointSchema.optional() };

export const GamePutSchema = GameFieldsSchema.extend(writerShape);
export const GameDeleteSchema = GameVersionSchema.extend(writerShape).partial({ updatedAt: true });
export const GameReplySchema = z.object({ game: GameSchema, checkpoint: CheckpointSchema });

// Each result may carry the whole game, so repeats would multiply the reply's size.
function hasDistinctGames(edits) {
  const gameIds = edits.filter(({ type }) => type === 'game').map(({ id }) => id);
  return new Set(gameIds).size === gameIds.length;
}

export const SyncPushSchema = z.object({
  ...writerShape,
  edits: z
    .array(
      z.discriminatedUnion('type', [
        ContainerEditSchema.extend({
          type: z.literal('folder'),
          parentId: IdSchema.nullable().default(null),
        }),
        ContainerEditSchema.extend({
          type: z.literal('file'),
          folderId: IdSchema.nullable().default(null),
          repertoireColor: RepertoireColorSchema.default(null),
          ...importShape,
        }),
        GameFieldsSchema.extend({
          type: z.literal('game'),
          id: IdSchema,
          deleted: z.boolean().default(false),
          ...importShape,
        }),
      ]),
    )
    .max(MAX_SYNC_RECORD_COUNT)
    .refine(hasDistinctGames, 'expected at most one edit of each game'),
});

/** One result for each edit, in order: the record as it now stands, or why the edit was refused. */
export const SyncPushReplySchema = z.object({
  results: z.array(
    z.union([
      z.object({ game: GameSchema }),
      z.object({ file: FileSchema }),
      z.object({ folder: FolderSchema }),
      z.object({ error: z.string(), message: z.string() }),
    ]),
  ),
  checkpoint: CheckpointSchema,
});

export const SyncQuerySchema = z.object({
  ...writerShape,
  /** The `cursor` of the previous reply. */
  since: z
    .string()
    .regex(/^(\d{1,15}(\.\d{1,15})?)?$/)
    .default(''),
  maxBytes: z.coerce.number().int().min(1).max(MAX_SYNC_PAGE_BYTES).default(MAX_SYNC_PAGE_BYTES),
});

/** With `isReset` a full listing begins, and whatever it does not list has been deleted. */
export const SyncReplySchema = z.object({
  folders: z.array(FolderSchema),
  files: z.array(FileSchema),
  games: z.array(GameSchema),
  cursor: z.string(),
  checkpoint: CheckpointSchema,
  hasMore: z.boolean(),
  isReset: z.boolean(),
  /** The server has lost changes that it had acknowledged, and needs all records again. */
  isRestored: z.boolean(),
  serverTime: CountSchema,
});

export const ImportQuerySchema = z
  .object({
    name: LibraryNameSchema.optional(),
    folderId: IdSchema.optional(),
    fileId: IdSchema.optional(),
    /** A request that repeats an `importId` gets the first reply again, and stores nothing. */
    importId: IdSchema.optional(),
    encoding: z.enum(IMPORT_ENCODINGS).optional(),
  })
  .refine(({ name, fileId }) => name || fileId, 'Either name or fileId is required');

export const ImportReservationSchema = z.object({ sizeBytes: CountSchema });

const ImportProblemsSchema = z.array(
  z.object({ game: CountSchema, reason: z.string(), text: z.string() }),
);

/** `saved` counts flagged games too. `file` is null when no game was saved. */
export const ImportReplySchema = z.object({
  file: FileSchema.nullable(),
  saved: CountSchema,
  flagged: ImportProblemsSchema,
  skipped: ImportProblemsSchema,
});

export const PositionSearchSchema = z.object({
  fen: FenTextSchema,
  cursor: z.int().min(0).max(MAX_INDEX_ENTRY).nullish(),
  /** Adds `records` to the reply, for a device that has not received these games yet. */
  includesRecords: z.boolean().optional(),
});

/** `path` holds the child index of each move that leads to the position. */
export const PositionSearchReplySchema = z.object({
  hits: z.array(
    z.object({
      gameId: IdSchema,
      fileId: IdSchema,
      ply: CountSchema,
      path: z.array(CountSchema),
      isMainLine: z.boolean(),
      headers: z.record(z.string(), z.string()),
    }),
  ),
  nextCursor: CountSchema.nullable(),
  /** The hits' games and files, as of `changeNumber` or later. */
  records: z
    .object({ files: z.array(FileSchema), games: z.array(GameSchema), changeNumber: CountSchema })
    .optional(),
});
