// Decoders meet corrupt bytes only after storage damage. They must then fail clearly, and not hang.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { summarizeGame } from '@rookscout/core/masters/gameSummary.js';
import { decodeIdList } from '@rookscout/core/masters/idLists.js';
import { addHotGroups } from '@rookscout/core/masters/index/hotStatistics.js';
import { PositionStatistics } from '@rookscout/core/masters/PositionStatistics.js';
import { buildDossier, openDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import fc from 'fast-check';
import { mutateBytes } from '../../support/mutations.js';
import { formatGame, readRivalGames } from '../../support/opponentGames.js';

const HUGE_VARINT = [0xff, 0xff, 0xff, 0xff, 0x7f];
const [ordinaryGame] = readRivalGames(formatGame('1. e4 e5 2. Nf3 Qh4 3. Bc4 Qxe4+ 4. Qe2 d5'));
const [setUpGame] = readRivalGames(
  formatGame('1. O-O Kd7 2. b8=Q', { FEN: '4k3/1P6/8/8/8/8/8/4K2R w K - 0 1' }),
);

function expectNoTypeError(bytes, decode) {
  fc.assert(
    fc.property(mutateBytes(bytes), (mutatedBytes) => {
      expect(() => decode(mutatedBytes)).not.toThrow(TypeError);
    }),
    { seed: 1, numRuns: 300 },
  );
}

test.each([
  ['the start position', ordinaryGame],
  ['a set-up position', setUpGame],
])('a mutated game from %s unpacks or is refused clearly', (_title, game) => {
  const labels = { names: { get: () => ({ name: 'Name' }) }, events: { get: () => ({}) } };

  expectNoTypeError(game.bytes, (bytes) => unpackGame({ bytes }, labels));
});

test('a game with an illegal move is refused, not cut short', () => {
  // Slot 0 is the king, whose first move in the table is to f1, where the bishop stands.
  const [{ bytes, labels }] = readRivalGames(formatGame('1. e4 e5'));

  expect(() => unpackGame({ bytes: Uint8Array.of(...bytes, 0) }, labels)).toThrow(
    'Illegal move in a packed game: e1f1',
  );
});

test('a mutated dossier opens or is refused clearly', async () => {
  const masters = {
    readGamesOfNames: async () => [{ id: 1, bytes: ordinaryGame.bytes }],
    readLabels: async () => ordinaryGame.labels,
    countMoves: async (fens) => fens.map(() => []),
  };
  const dossier = await buildDossier({ player: {}, links: [], nameIds: [0] }, masters);

  expectNoTypeError(fromBase64(dossier.games), (bytes) => {
    const { games } = openDossier({ ...dossier, games: toBase64(bytes) });
    return games.map((game) => summarizeGame(game, game.labels));
  });
});

test.each([
  ['run', [0, ...HUGE_VARINT]],
  ['gap', [...Array(7).fill(0xff), 0x7f, 0, 100]],
])('an id list with an impossible %s is refused before it is expanded', (_title, bytes) => {
  expect(() => decodeIdList(Uint8Array.from(bytes))).toThrow('do not fit a window of 1048576');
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
