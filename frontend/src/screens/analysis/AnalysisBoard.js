import { getNode } from '@rookscout/core/chess/game.js';
import { toggleArrow, toggleSquare } from '@rookscout/core/chess/gameEdits.js';
import { NULL_MOVE_UCI } from '@rookscout/core/chess/moveText.js';
import { listMoveSquares } from '../../components/board/boardGeometry.js';
import { findMoveJudgement } from '../../components/moveTree/nagStyles.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import { useEngineArrows } from '../../hooks/useEngineAnalysis.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { toArrow } from '../../utils/toArrow.js';

/** At a branching node, an arrow shows each continuation. */
function listBranchArrows(game, node) {
  if (node.children.length < 2) return [];
  return node.children
    .map((childId) => getNode(game, childId).uci)
    .filter((uci) => uci !== NULL_MOVE_UCI)
    .map((uci) => toArrow(uci, 'branch'));
}

/** The board at `node`, with its shapes and symbol. With a `drawingColor`, touches draw. */
export default function AnalysisBoard({
  game,
  node,
  engine,
  drawingColor,
  controls,
  ...boardProps
}) {
  const { colors } = useAppearance();
  const engineArrows = useEngineArrows(engine);
  const judgement = findMoveJudgement(node.nags);
  const [, targetSquare] = listMoveSquares(node.uci);
  const badge = judgement &&
    targetSquare && {
      square: targetSquare,
      symbol: judgement.symbol,
      color: colors[judgement.colorRole],
    };
  const drawing = drawingColor && {
    color: drawingColor,
    onDrawArrow: (arrow) => controls.updateGame((game) => toggleArrow(game, node.id, arrow)),
    onMarkSquare: (mark) => controls.updateGame((game) => toggleSquare(game, node.id, mark)),
  };
  return (
    <ConnectedBoard
      {...boardProps}
      fen={node.fen}
      variant={game.variant}
      lastMove={node}
      arrows={[...listBranchArrows(game, node), ...engineArrows, ...node.arrows]}
      markedSquares={node.squares}
      badge={badge}
      drawing={drawing}
    />
  );
}
