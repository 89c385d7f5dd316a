// Converts between games and the columns by which the device lists, sorts and filters them.
import { getMainLine, listNodes } from '@rookscout/core/chess/game.js';
import { loadOpeningBook } from '@rookscout/core/chess/openings.js';
import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { toStoredGame } from '@rookscout/core/library/storedGame.js';
import { normalizeName, transliterate } from '@rookscout/core/players/names.js';
import { IS_PUBLISHED } from './rows.js';

export const IS_LISTED_GAME = `NOT deleted AND conflictOf IS NULL AND ${IS_PUBLISHED}`;

const SUMMARY_FIELDS = [
  'id',
  'fileId',
  'white',
  'black',
  'whiteElo',
  'blackElo',
  'event',
  'date',
  'result',
  'eco',
  'opening',
  'plyCount',
  'isFlagged',
  'updatedAt',
];
export const SUMMARY_COLUMNS = SUMMARY_FIELDS.join();

export function toGameSummary(row) {
  const summary = Object.fromEntries(SUMMARY_FIELDS.map((name) => [name, row[name]]));
  return { ...summary, isFlagged: Boolean(row.isFlagged) };
}

function parseRating(text) {
  return /^[1-9]\d{2,3}$/.test(text) ? Number(text) : null;
}

function isFlaggedNode({ comment }) {
  return comment !== '' && splitFlaggedComment(comment).unreadMoves !== null;
}

/** Returns a function from a game to its descriptive columns. */
export async function loadGameDescriber() {
  const openingBook = await loadOpeningBook();
  return function describeGame(game) {
    const { headers } = game;
    const { White: white = '', Black: black = '', Event: event = '', Date: date = '' } = headers;
    const bookOpening = openingBook.findLineOpening(game);
    const eco = bookOpening?.eco ?? headers.ECO ?? '';
    const opening = bookOpening?.name ?? headers.Opening ?? '';
    return {
      white,
      black,
      whiteElo: parseRating(headers.WhiteElo),
      blackElo: parseRating(headers.BlackElo),
      event,
      date,
      result: game.result,
      eco,
      opening,
      plyCount: getMainLine(game).length,
      isFlagged: listNodes(game).some(isFlaggedNode),
      whiteKey: normalizeName(white),
      blackKey: normalizeName(black),
      searchText: transliterate(
        [white, black, event, eco, opening, headers.ECO, headers.Opening].join(' '),
      ),
    };
  };
}

/** Returns `{ pgn, positionKeys, description }`: all that is stored about `game`. */
export async function prepareGameContent(game) {
  const storedGame = toStoredGame(game);
  if (!storedGame) {
    throw new AppError('game_too_large', 'The game exceeds a limit of the PGN reader');
  }
  const describeGame = await loadGameDescriber();
  return { ...storedGame, description: describeGame(game) };
}
