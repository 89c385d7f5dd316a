import { formatUci, NO_MOVE } from '../board/moves.js';
import { createGame, ROOT_NODE_ID } from '../chess/game.js';
import { addLine } from '../chess/gameEdits.js';
import { isPlaceholderTag } from '../chess/pgnTags.js';
import { playUciLine } from '../chess/rules.js';
import { readHeader } from './gameHeader.js';
import { GameReplay } from './GameReplay.js';
import { formatPgnDate } from './gameSummary.js';

function buildTags(header, { names, events }) {
  const white = names.get(header.whiteNameId);
  const black = names.get(header.blackNameId);
  const event = events.get(header.eventId);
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

/** Turns a packed game into the game that the rest of the app handles. */
export function unpackGame({ bytes }, labels) {
  const header = readHeader(bytes);
  const { variant } = header;
  const replay = new GameReplay();
  replay.start(bytes);
  const ucis = [];
  for (let move = replay.readMove(); move !== NO_MOVE; move = replay.readMove()) {
    ucis.push(formatUci(move, variant === 'chess960'));
    replay.board.play(move);
  }
  const game = createGame({
    startFen: replay.startFen,
    variant,
    headers: buildTags(header, labels),
  });
  return addLine(game, ROOT_NODE_ID, playUciLine(replay.startFen, ucis, variant)).game;
}
