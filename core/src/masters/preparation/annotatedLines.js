import { START_FEN } from '../../chess/fen.js';
import { createGame, getNode, ROOT_NODE_ID } from '../../chess/game.js';
import { addLine, annotateNode } from '../../chess/gameEdits.js';
import { playUciLine } from '../../chess/rules.js';

/** Merges `lines` (`{ ucis, comment }`) into one game, whose main line starts with the first. */
export function buildAnnotatedGame(lines, headers) {
  return lines.reduce((previousGame, { ucis, comment }) => {
    const { game, nodeId } = addLine(previousGame, ROOT_NODE_ID, playUciLine(START_FEN, ucis));
    const comments = [getNode(game, nodeId).comment, comment].filter(Boolean);
    return annotateNode(game, nodeId, { comment: comments.join(' ') });
  }, createGame({ headers }));
}
