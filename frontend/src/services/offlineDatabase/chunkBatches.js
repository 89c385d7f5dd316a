// A batch is the chunks that a device stores in one transaction.

// However few its players, a transaction rewrites most pages of their name index.
const MAX_PLAYER_CHUNKS_PER_BATCH = 8;

export const isPlayerChunk = ({ kind }) => kind === 'players';

const isPlayerBatch = (batch) => batch.every(isPlayerChunk);
// Later versions of a player replace or remove earlier ones, so these batches keep their order.
const changesPlayers = ([{ kind }]) => kind === 'players' || kind === 'removedPlayers';
const addProgress = (batches) =>
  batches.map((batch, index) => ({ batch, progress: index / batches.length }));

/** Consecutive chunks of players share a batch, and any other chunk has its own. */
export function groupIntoBatches(chunks) {
  const batches = [];
  for (const chunk of chunks) {
    const batch = batches.at(-1);
    const isOpen = batch && isPlayerBatch(batch) && batch.length < MAX_PLAYER_CHUNKS_PER_BATCH;
    if (isOpen && isPlayerChunk(chunk)) batch.push(chunk);
    else batches.push([chunk]);
  }
  return batches;
}

/** Spreads the players evenly among the other batches, since the time left needs both rates. */
export function interleaveBatches(batches) {
  return [batches.filter((batch) => !changesPlayers(batch)), batches.filter(changesPlayers)]
    .flatMap(addProgress)
    .sort((left, right) => left.progress - right.progress)
    .map(({ batch }) => batch);
}

/** Returns `batches` with only those of their chunks that are among `chunks`. */
export function filterBatches(batches, chunks) {
  const chunkIds = new Set(chunks.map(({ id }) => id));
  return batches
    .map((batch) => batch.filter(({ id }) => chunkIds.has(id)))
    .filter((batch) => batch.length > 0);
}
