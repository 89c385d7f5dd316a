import { START_FEN } from '@rookscout/core/chess/fen.js';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { PgnTokenizer } from '@rookscout/core/chess/pgnTokenizer.js';
import { ByteWriter } from '@rookscout/core/masters/bytes.js';
import { isCountedInStatistics, readHeader } from '@rookscout/core/masters/gameHeader.js';
import { HeaderEncoder } from '@rookscout/core/masters/packing/HeaderEncoder.js';
import { packGame } from '@rookscout/core/masters/packing/packGame.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import fc from 'fast-check';
import { buildPgn } from '../../support/masterGames.js';
import { moveChoicesArbitrary, playChoices } from '../../support/randomGames.js';

const PROMOTION_FEN = 'r3k2r/1P4P1/8/3q4/4Q3/8/1p4p1/R3K2R b KQkq - 3 40';
const LABELS = {
  names: new Map([0, 1].map((id) => [id, { name: 'Name', fideId: null }])),
  events: new Map([[0, { name: 'Event', site: '?' }]]),
};

function packPgn(pgn) {
  const tokenizer = new PgnTokenizer(pgn);
  const writer = new ByteWriter();
  tokenizer.nextGame();
  return { ...packGame(writer, tokenizer, new HeaderEncoder()), bytes: writer.toBytes() };
}

const roundTripSans = (pgn) => getMainLine(unpackGame(packPgn(pgn), LABELS)).map(({ san }) => san);
const packHeader = (tags) => readHeader(packPgn(buildPgn('1. e4', tags)).bytes);

test('tags after a comment in the tag section are stored', () => {
  const { bytes } = packPgn('[White "Lee"] ; checked\n[WhiteElo "2500"]\n\n1. e4 1-0');

  expect(readHeader(bytes).whiteRating).toBe(2500);
});

test('random games round-trip', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(START_FEN, PROMOTION_FEN),
      moveChoicesArbitrary(100),
      (fen, choices) => {
        const sans = playChoices(choices, fen).map(({ san }) => san);
        const tags = fen === START_FEN ? {} : { FEN: fen };
        expect(roundTripSans(buildPgn(sans.join(' '), tags))).toEqual(sans);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test.each([
  ['comments and variations', '1. d4 $1 {text} d5 (1... Nf6 2. Ke3) 2. c4', ['d4', 'd5', 'c4']],
  ['German piece letters', '1. Sf3 d5 2. g3 Lg4', ['Nf3', 'd5', 'g3', 'Bg4']],
  ['an en passant capture', '1. e4 a6 2. e5 d5 3. exd6 e.p.', ['e4', 'a6', 'e5', 'd5', 'exd6']],
])('the main line is kept from a game with %s', (_, movetext, expected) => {
  expect(roundTripSans(buildPgn(movetext))).toEqual(expected);
});

test('Chess960 castling round-trips', () => {
  const tags = { Variant: 'Chess960', FEN: '1r2k3/8/8/8/8/8/8/5KR1 w Gb - 0 1' };
  expect(roundTripSans(buildPgn('1. O-O O-O-O', tags))).toEqual(['O-O', 'O-O-O']);
});

test.each([
  ['illegal_move', buildPgn('1. d4 d5 2. Ke3 Nf6')],
  ['null_move', buildPgn('1. e4 -- 2. d4')],
  ['no_moves', buildPgn('')],
  ['unsupported_variant', buildPgn('1. e4', { Variant: 'Atomic' })],
  ['too_many_moves', buildPgn('Nf3 Nf6 Ng1 Ng8 '.repeat(501))],
])('a game is refused with %s', (code, pgn) => {
  expect(packPgn(pgn)).toMatchObject({ problem: { code }, bytes: new Uint8Array(0) });
});

test.each(['*', '+/-', '-/+', '0-0'])(
  'a game with result %s is left out of statistics',
  (result) => {
    expect(isCountedInStatistics(packPgn(buildPgn('1. e4', { Result: result })).bytes)).toBe(false);
  },
);

test.each([
  [{ Result: '1-O' }, { result: '1-0' }],
  [{ Date: '1972.07.??' }, { date: 19720700, year: 1972 }],
  [{ Date: '2024-02-01' }, { date: 20240201 }],
  [{ Date: '01/02/2024' }, { date: 20240000 }],
  [{ Date: '????.??.??' }, { date: 0, year: null }],
  [
    { WhiteElo: '2851', BlackElo: '-' },
    { whiteRating: 2851, blackRating: null },
  ],
  [{ WhiteElo: '99999' }, { whiteRating: null }],
  [{ Round: '11.204' }, { round: '11.204' }],
  [{ ECO: 'B90a' }, { eco: 'B90' }],
])('tags %j give the header %j', (tags, expected) => {
  expect(packHeader(tags)).toMatchObject(expected);
});

test.each([
  [{ TimeControl: '180+2', Event: 'Rapid and Blitz' }, 'blitz'],
  [{ TimeControl: '900+10' }, 'rapid'],
  [{ TimeControl: '40/7200:3600' }, 'classical'],
  [{ TimeControl: '90+30' }, 'classical'],
  [{ EventType: 'swiss (blitz)' }, 'blitz'],
  [{ Event: 'World Rapid 2019' }, 'rapid'],
  [{ Event: 'Grand Rapids Open' }, 'classical'],
  [{ Event: 'Titled Tue 25th Aug', Site: 'chess.com INT' }, 'blitz'],
  [{ Event: 'Legends of Chess', Site: 'chess24.com INT' }, 'rapid'],
])('tags %j give the speed %s', (tags, expected) => {
  expect(packHeader(tags).speed).toBe(expected);
});
