// Writes a review into its game. It only adds: the user's symbols, comments and lines stay as they
// are, and writing twice changes nothing.
import { getNode } from '../../chess/game.js';
import { addLine, toggleNag } from '../../chess/gameEdits.js';
import { findNagDefinition } from '../../chess/nags.js';
import { getLeadingColor } from '../score.js';
import { SEVERITY_NAGS } from './judgement.js';
import { getBetterLine, listMistakes } from './reviewSummary.js';

const EQUAL_POSITION_NAG = 10;
const ADVANTAGE_NAGS = [
  { minimumCp: 200, white: 18, black: 19 },
  { minimumCp: 90, white: 16, black: 17 },
  { minimumCp: 35, white: 14, black: 15 },
];

function getPositionNag(score) {
  const advantageCp = score.mate === null ? Math.abs(score.scoreCp) : Infinity;
  const nags = ADVANTAGE_NAGS.find(({ minimumCp }) => advantageCp >= minimumCp);
  return nags ? nags[getLeadingColor(score)] : EQUAL_POSITION_NAG;
}

function addSymbol(game, { node, severity }) {
  const hasMoveSymbol = node.nags.some((nag) => findNagDefinition(nag)?.group === 'move');
  return hasMoveSymbol ? game : toggleNag(game, node.id, SEVERITY_NAGS[severity]);
}

function addBetterLine(game, mistake) {
  const { parentId } = mistake.node;
  const moves = getBetterLine(mistake, game.variant);
  const existingUcis = getNode(game, parentId).children.map((id) => getNode(game, id).uci);
  if (moves.length === 0 || existingUcis.includes(moves[0].uci)) return game;
  const added = addLine(game, parentId, moves);
  return toggleNag(added.game, added.nodeId, getPositionNag(mistake.before));
}

export function annotateGame(game, review) {
  return listMistakes(game, review).reduce(
    (annotatedGame, mistake) => addBetterLine(addSymbol(annotatedGame, mistake), mistake),
    game,
  );
}
