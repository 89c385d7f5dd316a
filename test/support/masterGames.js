// PGN for tests of the master database.
import { readFileSync } from 'node:fs';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';

const DEFAULT_TAGS = {
  Event: 'Test Open',
  Date: '2021.05.01',
  White: 'Alpha, Ann',
  Black: 'Beta, Bob',
  Result: '1-0',
};

export function buildPgn(movetext, tags = {}) {
  const allTags = { ...DEFAULT_TAGS, ...tags };
  const tagLines = Object.entries(allTags).map(([name, value]) => `[${name} "${value}"]`);
  return `${tagLines.join('\n')}\n\n${movetext} ${allTags.Result}\n\n`;
}

export const getFenAfter = (movetext) => getMainLine(readPgnGame(movetext).game).at(-1).fen;

/** Returns the PGN text of each game of the dev sample. */
export function readSamplePgns() {
  return readFileSync(new URL('../../dev/sample/games.pgn', import.meta.url), 'utf8').split(
    /(?=^\[Event )/m,
  );
}
