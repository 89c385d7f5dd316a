// The ordered queue of unsent edits. AsyncStorage holds the ids at its head; the edits themselves are
// rows of the library, each with the sequence number of the transaction that made it. The queue is
// rebuilt from those whenever it is empty or older than the last edit, as it is after a crash.
import { hashText } from '@rookscout/core/library/positionKeys.js';
import { IN_JSON_LIST, IS_PUBLISHED, readState, selectRows, TABLES } from '../library/rows.js';
import { addImportFields } from './importEdits.js';

// Few enough that a page is loaded and serialised within one frame.
const MAX_PAGE_EDIT_COUNT = 200;
const EDIT_OVERHEAD_BYTES = 300;
const IS_QUEUED = `editSequence IS NOT NULL AND refusal IS NULL AND ${IS_PUBLISHED}`;

// Containers are created before their contents are sent, and deleted after.
const QUEUE_HEAD_SQL = `
  SELECT type, id, sizeBytes FROM (
    SELECT 'folder' AS type, id, 0 AS sizeBytes, IIF(deleted, 4, 0) AS phase, editSequence
      FROM folders WHERE ${IS_QUEUED}
    UNION ALL SELECT 'file', id, 0, IIF(deleted, 3, 1), editSequence FROM files WHERE ${IS_QUEUED}
    UNION ALL SELECT * FROM (
      SELECT 'game', id, IIF(deleted, 0, sizeBytes), 2, editSequence FROM games WHERE ${IS_QUEUED}
      ORDER BY editSequence LIMIT ${MAX_PAGE_EDIT_COUNT}))
  ORDER BY phase, editSequence LIMIT ${MAX_PAGE_EDIT_COUNT}`;

function toGameFields(row) {
  const isLive = !row.deleted;
  return {
    fileId: row.fileId,
    fileName: row.fileName ?? undefined,
    sortKey: row.sortKey,
    conflictOf: row.conflictOf,
    pgn: isLive && row.isPgnEdited ? row.pgn : undefined,
    review: isLive ? JSON.parse(row.review) : undefined,
    deletedPgnHash: isLive ? undefined : hashText(row.pgn),
    baseRevision: row.revision,
    updatedAt: row.updatedAt,
  };
}

const FIELDS_BY_TYPE = {
  folder: ({ name, parentId }) => ({ name, parentId }),
  file: ({ name, folderId, repertoireColor }) => ({ name, folderId, repertoireColor }),
  game: toGameFields,
};

function toEdit(type, row) {
  return {
    type,
    id: row.id,
    sequence: row.editSequence,
    deleted: Boolean(row.deleted),
    updatedAt: row.fieldsUpdatedAt,
    changedAt: JSON.parse(row.changedAt),
    ...FIELDS_BY_TYPE[type](row),
  };
}

const getEntryKey = ({ type, id }) => `${type}:${id}`;

async function loadEdits(connection, entries) {
  const pairsByKey = new Map();
  for (const type of new Set(entries.map((entry) => entry.type))) {
    const fileName = type === 'game' ? '(SELECT name FROM files WHERE files.id = fileId)' : 'NULL';
    const rows = await selectRows(
      connection,
      `SELECT *, ${fileName} AS fileName FROM ${TABLES[type]} WHERE id ${IN_JSON_LIST}`,
      [JSON.stringify(entries.map((entry) => entry.id))],
    );
    for (const row of rows.filter(({ editSequence, refusal }) => editSequence && !refusal)) {
      pairsByKey.set(getEntryKey({ type, id: row.id }), { edit: toEdit(type, row), row });
    }
  }
  const pairs = entries.flatMap((entry) => pairsByKey.get(getEntryKey(entry)) ?? []);
  await addImportFields(connection, pairs);
  return pairs.map(({ edit }) => edit);
}

function takeWithinBudget(entries, maxBytes) {
  let totalBytes = 0;
  return entries.filter(({ sizeBytes }, index) => {
    totalBytes += sizeBytes + EDIT_OVERHEAD_BYTES;
    return index === 0 || totalBytes <= maxBytes;
  });
}

export function createEditQueue({ database, storage, userId }) {
  const storageKey = `editQueue:${userId}`;
  const readQueue = async () => JSON.parse(await storage.getItem(storageKey)) ?? { entries: [] };
  const writeQueue = (queue) => storage.setItem(storageKey, JSON.stringify(queue));

  async function rebuildQueue(connection, lastEditSequence) {
    const entries = await selectRows(connection, QUEUE_HEAD_SQL);
    await writeQueue({ lastEditSequence, entries });
    return entries;
  }

  /** Returns the next edits, in order: at least one if any is queued, and at most `maxBytes`. */
  function peekEdits(maxBytes) {
    return database.transaction(async (transaction) => {
      const loadHead = (entries) => loadEdits(transaction, takeWithinBudget(entries, maxBytes));
      const { lastEditSequence } = await readState(transaction);
      const queue = await readQueue();
      const edits =
        queue.lastEditSequence === lastEditSequence ? await loadHead(queue.entries) : [];
      return edits.length > 0 ? edits : loadHead(await rebuildQueue(transaction, lastEditSequence));
    });
  }

  async function removeEdits(edits) {
    const sentKeys = new Set(edits.map(getEntryKey));
    const queue = await readQueue();
    const entries = queue.entries.filter((entry) => !sentKeys.has(getEntryKey(entry)));
    await writeQueue({ ...queue, entries });
  }

  async function requeueRefusedEdits() {
    await database.executeBatch(
      Object.values(TABLES).map((table) => [
        `UPDATE ${table} SET refusal = NULL WHERE editSequence IS NOT NULL AND refusal IS NOT NULL`,
        [],
      ]),
    );
  }

  return {
    peekEdits,
    removeEdits,
    requeueRefusedEdits,
    clear: () => storage.removeItem(storageKey),
  };
}
