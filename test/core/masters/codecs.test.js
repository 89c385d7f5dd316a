import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { parseSan } from '@rookscout/core/board/san.js';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { ByteReader, ByteWriter } from '@rookscout/core/masters/bytes.js';
import { FIELDS, HEADER_BYTES, readField, writeField } from '@rookscout/core/masters/gameHeader.js';
import { decodeIdList, writeIdList } from '@rookscout/core/masters/idLists.js';
import {
  encodeBucket,
  findPostings,
  makeBucketKey,
} from '@rookscout/core/masters/index/postingBuckets.js';
import { toWholePercentages } from '@rookscout/core/masters/percentages.js';
import { PositionKeys } from '@rookscout/core/masters/PositionKeys.js';
import fc from 'fast-check';
import { getFenAfter } from '../../support/masterGames.js';
import { moveChoicesArbitrary, playChoices } from '../../support/randomGames.js';

const TACTICAL_FEN = 'r3k2r/Pppp1ppp/1b3nbN/nP6/BBP1P3/q4N2/Pp1P2PP/R2Q1RK1 w kq - 0 1';

const checkProperty = (property, numRuns = 100) => fc.assert(property, { seed: 1, numRuns });
const computeKeys = (fen) => new PositionKeys().reset(parseBoard(fen));

test('varints round-trip up to the largest safe integer', () => {
  checkProperty(
    fc.property(fc.maxSafeNat(), (value) => {
      const writer = new ByteWriter();
      writer.writeVarint(value);
      expect(new ByteReader(writer.toBytes()).readVarint()).toBe(value);
    }),
  );
});

test('id lists round-trip, with and without runs', () => {
  const idArbitrary = fc.oneof(fc.nat(40), fc.nat(2 ** 24));
  checkProperty(
    fc.property(fc.uniqueArray(idArbitrary, { size: 'medium' }), (ids) => {
      const writer = new ByteWriter();
      writeIdList(
        writer,
        ids.sort((left, right) => left - right),
      );
      expect(decodeIdList(writer.toBytes())).toEqual(ids);
    }),
  );
});

test.each(Object.keys(FIELDS))('the header field %s overlaps no other', (name) => {
  const header = new Uint8Array(HEADER_BYTES);
  writeField(header, FIELDS[name], FIELDS[name].maxValue);
  const nonZeroFields = Object.entries(FIELDS)
    .map(([other, field]) => [other, readField(header, field)])
    .filter(([, value]) => value !== 0);
  expect(nonZeroFields).toEqual([[name, FIELDS[name].maxValue]]);
});

test.each([1, 1000, 2 ** 24 - 1])(
  'a bucket returns every posted game, with local ids up to %i',
  (maxId) => {
    const segment = { id: 1, firstId: 8, lastId: 8 + maxId, bucketBits: 2 };
    const postingArbitrary = fc.tuple(fc.nat(maxId), fc.integer({ min: -(2 ** 30), max: -1 }));
    checkProperty(
      fc.property(fc.array(postingArbitrary, { minLength: 1, size: 'medium' }), (postings) => {
        const writer = new ByteWriter();
        encodeBucket(writer, segment, postings.sort((left, right) => left[1] - right[1]).flat());
        const rows = new Map([[makeBucketKey(segment, -1), writer.toBytes()]]);
        for (const [localId, key] of postings) {
          expect(findPostings(rows, segment, key)).toContain(8 + localId);
        }
      }),
      20,
    );
  },
);

test('keys updated move by move equal those computed from the position', () => {
  checkProperty(
    fc.property(
      fc.constantFrom(START_FEN, TACTICAL_FEN),
      moveChoicesArbitrary(60),
      (startFen, choices) => {
        const board = parseBoard(startFen);
        const keys = computeKeys(startFen);
        for (const { san, fenAfter } of playChoices(choices, startFen)) {
          keys.play(board, parseSan(board, san));
          expect(keys.values).toEqual(computeKeys(fenAfter).values);
        }
      },
    ),
    15,
  );
});

test('an unusable en passant square does not hide a transposition', () => {
  const pastedFen = 'rnbqkbnr/pppp1ppp/4p3/8/2PP4/8/PP2PPPP/RNBQKBNR b KQkq d3 0 2';
  expect(computeKeys(pastedFen).getPositionId()).toBe(
    computeKeys(getFenAfter('1. d4 e6 2. c4')).getPositionId(),
  );
});

test.each([
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [1, 1, 4],
    [17, 17, 66],
  ],
  [
    [0, 7, 0],
    [0, 100, 0],
  ],
  [
    [0, 0, 0],
    [0, 0, 0],
  ],
])('counts %j round to percentages %j', (counts, expected) => {
  expect(toWholePercentages(counts)).toEqual(expected);
});
