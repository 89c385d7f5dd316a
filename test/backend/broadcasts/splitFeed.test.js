import '../../../backend/src/installTextDecoder.js';
import fc from 'fast-check';
import { parseFeed } from '../../../backend/src/lib/broadcasts/feed/parseFeed.js';
import { splitFeed } from '../../../backend/src/lib/broadcasts/feed/splitFeed.js';
import { formatFeedGame } from '../../support/broadcasts.js';

const PGN = [
  { White: 'Müller, Jörg', moves: '1. e4 {[%clk 1:29:50]} e5 {[%clk 1:29:40]}', Result: '1-0' },
  { White: 'Évora, Inês', Result: '+:-' },
  { White: 'Núñez, José', moves: '1. d4 d5 2. Nc3 Nc6 3. Bf4 Bf5 4. Qd2 Qd7 5. O-O-O' },
]
  .map(formatFeedGame)
  .join('');

async function readGames(bytes) {
  const { entries } = await parseFeed(splitFeed(bytes), new Set());
  return entries.map((entry) => entry.game);
}

test.each([
  ['UTF-8', Buffer.from(PGN)],
  ['Windows-1252 with CRLF', Buffer.from(PGN.replaceAll('\n', '\r\n'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${PGN}`, 'utf16le')],
])('a %s file cut at any byte yields only whole games', async (encoding, bytes) => {
  const allGames = await readGames(bytes);
  expect(allGames.map((game) => game.white.name)).toEqual([
    'Müller, Jörg',
    'Évora, Inês',
    'Núñez, José',
  ]);

  for (let length = 0; length < bytes.length; length++) {
    const games = await readGames(bytes.subarray(0, length));
    expect(games).toEqual(allGames.slice(0, games.length));
  }
});

test('a file of pairings without movetext keeps its last game', async () => {
  const pgn = '[White "A"]\n[Black "B"]\n\n[White "C"]\n[Black "D"]\n';
  expect(await readGames(Buffer.from(pgn))).toHaveLength(2);
});

test('every game read from a corrupted file has two players', async () => {
  const corruption = fc.tuple(fc.nat(PGN.length - 20), fc.uint8Array({ maxLength: 20 }));
  const property = fc.asyncProperty(corruption, async ([offset, garbage]) => {
    const bytes = Buffer.from(PGN);
    bytes.set(garbage, offset);
    return (await readGames(bytes)).every((game) => game.white.name && game.black.name);
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});

test('pairings are told apart when only the first has an Event tag', async () => {
  const pgn = '[Event "E"]\n[White "A"]\n[Black "B"]\n\n[White "C"]\n[Black "D"]\n';
  expect(await readGames(Buffer.from(pgn))).toHaveLength(2);
});
