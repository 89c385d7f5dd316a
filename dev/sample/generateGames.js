// Writes games.pgn, engine games between the invented players of players.json:
// `node dev/sample/generateGames.js`. The same engine version gives the same file.
import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { createGame, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { addLine, setHeaders } from '@rookscout/core/chess/gameEdits.js';
import { loadOpeningBook } from '@rookscout/core/chess/openings.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { createDevEngineTransport } from '../serverEngine.js';
import { playGame } from './playGame.js';
import { findWeakLines, toWeakLineKey } from './repertoire.js';
import { listPairings } from './schedule.js';

const WEAK_LINE_RATING_PENALTY = 320;

const players = JSON.parse(await readFile(new URL('players.json', import.meta.url), 'utf8'));
const openingBook = await loadOpeningBook();
const pairings = listPairings(players);
const weakLines = findWeakLines(pairings);

function getStrength(pairing, color) {
  const isWeakLine = weakLines.has(toWeakLineKey(pairing, color));
  return pairing[color].rating - (isWeakLine ? WEAK_LINE_RATING_PENALTY : 0);
}

async function createGamePgn(engine, pairing) {
  const strengths = { white: getStrength(pairing, 'white'), black: getStrength(pairing, 'black') };
  const { moves, result } = await playGame(engine, { ...pairing, strengths });
  const { game } = addLine(createGame(), ROOT_NODE_ID, moves);
  const { eco } = openingBook.findLineOpening(game);
  return writePgn(setHeaders(game, { ...pairing.headers, Result: result, ECO: eco }));
}

const gamePgns = [];
const remainingPairings = pairings.entries();

async function playRemainingGames() {
  const engine = createUciClient({ startProcess: createDevEngineTransport(), hashMb: 1 });
  for (const [index, pairing] of remainingPairings) {
    gamePgns[index] = await createGamePgn(engine, pairing);
  }
  engine.terminate();
}

await Promise.all(Array.from({ length: availableParallelism() }, playRemainingGames));
await writeFile(new URL('games.pgn', import.meta.url), gamePgns.join(''));
console.log(`Wrote ${gamePgns.length} games.`);
