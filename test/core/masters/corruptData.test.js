// Decoders meet corrupt bytes only after storage damage. They must then fail clearly, and not hang.
import { makeMove } from '@rookscout/core/board/moves.js';
import { ByteReader } from '@rookscout/core/masters/bytes.js';
import { FIELDS, writeField } from '@rookscout/core/masters/gameHeader.js';
import { START_BOARD } from '@rookscout/core/masters/GameReplay.js';
import { summarizeGame } from '@rookscout/core/masters/gameSummary.js';
import { decodeIdList } from '@rookscout/core/masters/idLists.js';
import { addHotGroups } from '@rookscout/core/masters/index/hotStatistics.js';
import { decodeManifest, encodeManifest } from '@rookscout/core/masters/index/manifest.js';
import { findPostings, makeBucketKey } from '@rookscout/core/masters/index/postingBuckets.js';
import { formatStoredMove } from '@rookscout/core/masters/moveCodec.js';
import { PositionStatistics } from '@rookscout/core/masters/PositionStatistics.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import { formatGame, readRivalGames } from '../../support/opponentGames.js';

const HUGE_VARINT = [0xff, 0xff, 0xff, 0xff, 0x7f];
const SEGMENT = { id: 1, firstId: 1, lastId: 400, gameCount: 400, bucketBits: 5 };
const [E2, E4, E5] = [12, 28, 36];
const [game] = readRivalGames(formatGame('1. e4 e5'));

function replaceField(field, value) {
  const bytes = game.bytes.slice();
  writeField(bytes, field, value);
  return { bytes };
}

test('a game with an illegal move is refused, not cut short', () => {
  // Slot 0 is the king, whose first move in the table is to f1, where the bishop stands.
  expect(() => unpackGame({ bytes: Uint8Array.of(...game.bytes, 0) }, game.labels)).toThrow(
    'Illegal move in a packed game: e1f1',
  );
});

describe.each([unpackGame, summarizeGame])('%p', (readGame) => {
  test.each(['whiteNameId', 'blackNameId', 'eventId'])('refuses an unknown %s', (fieldName) => {
    expect(() => readGame(replaceField(FIELDS[fieldName], 99), game.labels)).toThrow(
      'refers to a name or an event that does not exist',
    );
  });

  test.each([
    ['speed', 3],
    ['eco', 501],
  ])('refuses the %s %d', (fieldName, value) => {
    expect(() => readGame(replaceField(FIELDS[fieldName], value), game.labels)).toThrow(
      'unknown speed or ECO code',
    );
  });
});

test.each([
  ['from an empty square', makeMove(E4, E5)],
  ['that the piece cannot make', makeMove(E2, E5)],
  ['with an unknown promotion type', makeMove(E2, E4, 7)],
])('a stored move %s is refused', (_title, move) => {
  expect(() => formatStoredMove(START_BOARD, move)).toThrow(`Stored move ${move} is illegal`);
});

test.each(['readUint8', 'readUint16', 'readUint24', 'readInt32', 'readVarint'])(
  '%s past the end is refused',
  (method) => {
    expect(() => new ByteReader(new Uint8Array(0))[method]()).toThrow('Truncated data');
  },
);

test('a varint of over 53 bits is refused', () => {
  const reader = new ByteReader(Uint8Array.of(...Array(7).fill(0xff), 0x7f));

  expect(() => reader.readVarint()).toThrow('exceeds 53 bits');
});

test('a manifest with an impossible segment is refused', () => {
  const segments = [{ ...SEGMENT, lastId: 2 ** 40 }];
  const bytes = encodeManifest({ revision: 1, nextGameId: 1, hasSampleGames: false, segments });

  expect(() => decodeManifest(bytes)).toThrow('impossible id range');
});

test('a bucket that is shorter than its posting count is refused', () => {
  const rows = new Map([[makeBucketKey(SEGMENT, 7), Uint8Array.of(100, 0xff)]]);

  expect(() => findPostings(rows, SEGMENT, 7)).toThrow('claims 100 postings');
});

test('an id list with an impossible run is refused before it is expanded', () => {
  expect(() => decodeIdList(Uint8Array.of(0, ...HUGE_VARINT))).toThrow('do not fit a window');
});

test.each([
  ['move count', [HUGE_VARINT.length, ...HUGE_VARINT]],
  ['group length', [...HUGE_VARINT, 0]],
])('statistics with an impossible %s are refused', (_title, groupBytes) => {
  const groups = Uint8Array.of(0, 0, ...groupBytes);

  expect(() => addHotGroups(new PositionStatistics(), groups, { firstId: 1 }, () => true)).toThrow(
    'Truncated data',
  );
});
