import { formatUci, NO_MOVE } from '../board/moves.js';
import { validateFen } from '../chess/fenValidation.js';
import { createGame, ROOT_NODE_ID } from '../chess/game.js';
import { addLine } from '../chess/gameEdits.js';
import { parseMoveText } from '../chess/moveText.js';
import { isPlaceholderTag } from '../chess/pgnTags.js';
import { createPosition } from '../chess/position.js';
import { CorruptDataError } from './bytes.js';
import { readHeader } from './gameHeader.js';
import { GameReplay } from './GameReplay.js';
import { formatPgnDate } from './gameSummary.js';
import { requireLabels } from './labelReader.js';

function buildTags(header, { white, black, event }) {
  const tags = {
    Event: event.name,
    Site: event.site,
    Date: formatPgnDate(header.date),
    Round: header.round,
    White: white.name,
    Black: black.name,
    Result: header.result,
    WhiteElo: header.whiteRating,
    BlackElo: header.blackRating,
    WhiteFideId: white.fideId,
    BlackFideId: black.fideId,
    ECO: header.eco,
  };
  const entries = Object.entries(tags).map(([name, value]) => [name, String(value ?? '')]);
  return Object.fromEntries(
    entries.filter(([name, value]) => value && !isPlaceholderTag(name, value)),
  );
}

/** Checks the start position and each move, so that corrupt bytes fail with a clear error. */
function readMainLine(bytes, variant) {
  const replay = new GameReplay();
  replay.start(bytes);
  const { startFen } = replay;
  if (validateFen(startFen, variant).fen !== startFen) {
    throw new CorruptDataError(`Non-canonical start FEN in a packed game: ${startFen}`);
  }

  const position = createPosition(startFen, variant);
  const moves = [];
  for (let code = replay.readMove(); code !== NO_MOVE; code = replay.readMove()) {
    const uci = formatUci(code, variant === 'chess960');
    const move = position.playMove(parseMoveText(uci));
    if (!move) throw new CorruptDataError(`Illegal move in a packed game: ${uci}`);
    moves.push(move);
    replay.board.play(code);
  }
  return { startFen, moves };
}

/** Turns a packed game into the game that the rest of the app handles. */
export function unpackGame({ bytes }, labels) {
  const header = readHeader(bytes);
  const { variant } = header;
  const { startFen, moves } = readMainLine(bytes, variant);
  const headers = buildTags(header, requireLabels(bytes, labels));
  const game = createGame({ startFen, variant, headers });
  return addLine(game, ROOT_NODE_ID, moves).game;
}
