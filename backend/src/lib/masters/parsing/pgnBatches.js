// Cuts a PGN byte stream between games, into batches that threads parse independently.

const BATCH_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_BYTES = 64 * 1024 * 1024;

const TAG_LINE_PATTERN = /^[\r\n]\[[A-Za-z]\w*\s+"/;
const TAG_PREFIX_BYTES = 40;
const [SPACE, CLOSING_BRACKET] = Buffer.from(' ]');

function isFirstTagOfGame(buffer, offset) {
  const line = buffer.toString('latin1', offset - 1, offset + TAG_PREFIX_BYTES);
  if (!TAG_LINE_PATTERN.test(line)) return false;
  let previous = offset - 1;
  while (previous > 0 && buffer[previous] <= SPACE) previous--;
  return buffer[previous] !== CLOSING_BRACKET;
}

/** Returns 0 if no game starts after the buffer's first byte. */
function findLastGameStart(buffer) {
  let offset = buffer.lastIndexOf('[');
  while (offset > 0 && !isFirstTagOfGame(buffer, offset)) {
    offset = buffer.lastIndexOf('[', offset - 1);
  }
  return Math.max(offset, 0);
}

export async function* splitIntoBatches(stream) {
  let chunks = [];
  let byteCount = 0;
  let minBatchBytes = BATCH_BYTES;
  for await (const chunk of stream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount < minBatchBytes) continue;

    const buffer = Buffer.concat(chunks);
    const gameStart = findLastGameStart(buffer);
    if (gameStart > 0) yield buffer.subarray(0, gameStart);
    chunks = [buffer.subarray(gameStart)];
    byteCount -= gameStart;
    minBatchBytes = byteCount + BATCH_BYTES;
    if (byteCount > MAX_BATCH_BYTES) {
      throw new Error(
        `No game starts within ${MAX_BATCH_BYTES} bytes: expected PGN in UTF-8 or Windows-1252`,
      );
    }
  }
  if (byteCount > 0) yield Buffer.concat(chunks);
}
