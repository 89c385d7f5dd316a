const BLOB_KINDS = ['games', 'index'];

const isBlobChunk = ({ kind }) => BLOB_KINDS.includes(kind);
const addProgress = (chunks) =>
  chunks.map((chunk, index) => ({ chunk, progress: index / chunks.length }));

/**
 * Spreads the table chunks evenly among the others, each group in its own order. They take many
 * times as long to store, so only then does the rate so far predict the time left.
 */
export function interleaveChunks(chunks) {
  return [chunks.filter(isBlobChunk), chunks.filter((chunk) => !isBlobChunk(chunk))]
    .flatMap(addProgress)
    .sort((left, right) => left.progress - right.progress)
    .map(({ chunk }) => chunk);
}
