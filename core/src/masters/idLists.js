// Strictly ascending id lists, stored as varint gaps. A zero gap introduces a run of consecutive ids.
import { ByteReader, CorruptDataError } from './bytes.js';
import { WINDOW_SIZE } from './index/rowKeys.js';

const RUN_MARKER = 0;
const MIN_RUN_LENGTH = 3;

/** Writes each id minus `baseId`. */
export function writeIdList(writer, ids, baseId = 0) {
  let previousId = baseId - 1;
  for (let index = 0; index < ids.length; previousId = ids[index - 1]) {
    let runLength = 0;
    while (
      index + runLength < ids.length &&
      ids[index + runLength] === previousId + runLength + 1
    ) {
      runLength++;
    }
    if (runLength >= MIN_RUN_LENGTH) {
      writer.writeVarint(RUN_MARKER);
      writer.writeVarint(runLength);
      index += runLength;
    } else {
      writer.writeVarint(ids[index++] - previousId);
    }
  }
}

/** Calls `visit(firstId, endId)` for each run of consecutive ids; `endId` is exclusive. */
function forEachIdRun(bytes, visit) {
  const reader = new ByteReader(bytes);
  let endId = 0;
  while (reader.hasMore()) {
    const gap = reader.readVarint();
    const firstId = gap === RUN_MARKER ? endId : endId + gap - 1;
    endId = firstId + (gap === RUN_MARKER ? reader.readVarint() : 1);
    visit(firstId, endId);
  }
}

/** Expands the list of one index window. */
export function decodeIdList(bytes) {
  const ids = [];
  forEachIdRun(bytes, (firstId, endId) => {
    if (!Number.isSafeInteger(endId) || ids.length + endId - firstId > WINDOW_SIZE) {
      throw new CorruptDataError(`Ids up to ${endId} do not fit a window of ${WINDOW_SIZE}`);
    }
    for (let id = firstId; id < endId; id++) ids.push(id);
  });
  return ids;
}

/** Sets `flags[id]` to `value` for each id of the list. */
export function flagIdList(bytes, flags, value = 1) {
  forEachIdRun(bytes, (firstId, endId) => {
    if (endId === firstId + 1) flags[firstId] = value;
    else flags.fill(value, firstId, endId);
  });
}

export function listFlaggedIds(flags) {
  const ids = [];
  for (let id = flags.indexOf(1); id >= 0; id = flags.indexOf(1, id + 1)) ids.push(id);
  return ids;
}
