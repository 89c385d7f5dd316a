// Small opponents and repertoires for the preparation tests.
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { readImportedGames } from '@rookscout/core/masters/preparation/importedGames.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { sortNewestFirst } from '@rookscout/core/masters/preparation/playerGames.js';
import { buildRepertoire } from '@rookscout/core/masters/preparation/repertoire.js';

const DEFAULT_TAGS = {
  Event: 'Test',
  Date: '2025.06.01',
  White: 'Other',
  Black: 'Rival',
  Result: '1/2-1/2',
  WhiteElo: 2000,
  BlackElo: 2040,
};

/** By default, "Rival" draws with Black, and is expected to score one half. */
export function formatGame(moves, tags = {}) {
  const allTags = { ...DEFAULT_TAGS, ...tags };
  const tagLines = Object.entries(allTags).map(([name, value]) => `[${name} "${value}"]\n`);
  return `${tagLines.join('')}\n${moves} ${allTags.Result}\n\n`;
}

export const readRivalGames = (...pgns) =>
  sortNewestFirst(readImportedGames(pgns.join(''), ({ name }) => name === 'Rival'));

/** Rival's games with Black, without master statistics. */
export function createOpponent(...pgns) {
  return {
    tree: buildOpeningTree(readRivalGames(...pgns), 'black'),
    masterBook: { getStatistics: () => null },
  };
}

export function createWhiteRepertoire(...lines) {
  const entries = [...readPgnGames(lines.map((moves) => formatGame(moves)).join(''))];
  return buildRepertoire(
    entries.map(({ game }) => game),
    'white',
  );
}
