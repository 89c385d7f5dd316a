// The manifest is the index row that lists the segments. A segment is an immutable index over the
// games with ids from `firstId` to `lastId`; the answers of all segments add up.
import { ByteReader, ByteWriter, CorruptDataError } from '../bytes.js';

export const FORMAT_VERSION = 1;

/** Postings hold a game's id minus the segment's `firstId` in at most this many bits. */
export const LOCAL_ID_BITS = 24;

const EMPTY_MANIFEST = { revision: 0, nextGameId: 1, hasSampleGames: false, segments: [] };

const SEGMENT_FIELDS = ['id', 'firstId', 'lastId', 'gameCount', 'bucketBits'];

export const countGames = (segments) =>
  segments.reduce((total, segment) => total + segment.gameCount, 0);

export function encodeManifest({ revision, nextGameId, hasSampleGames, segments }) {
  const writer = new ByteWriter();
  const segmentValues = segments.flatMap((segment) => SEGMENT_FIELDS.map((name) => segment[name]));
  for (const value of [
    FORMAT_VERSION,
    revision,
    nextGameId,
    Number(hasSampleGames),
    ...segmentValues,
  ]) {
    writer.writeVarint(value);
  }
  return writer.toBytes();
}

function readSegment(reader) {
  const segment = Object.fromEntries(SEGMENT_FIELDS.map((name) => [name, reader.readVarint()]));
  const { id, firstId, lastId } = segment;
  if (lastId >= firstId && lastId - firstId < 2 ** LOCAL_ID_BITS) return segment;
  throw new CorruptDataError(`Segment ${id} has the impossible id range ${firstId} to ${lastId}`);
}

/** `bytes` is undefined before the first load. */
export function decodeManifest(bytes) {
  if (bytes === undefined) return EMPTY_MANIFEST;
  const reader = new ByteReader(bytes);
  const formatVersion = reader.readVarint();
  if (formatVersion !== FORMAT_VERSION) {
    throw new CorruptDataError(
      `Master database format is ${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
  const manifest = {
    revision: reader.readVarint(),
    nextGameId: reader.readVarint(),
    hasSampleGames: reader.readVarint() === 1,
    segments: [],
  };
  while (reader.hasMore()) manifest.segments.push(readSegment(reader));
  return manifest;
}
