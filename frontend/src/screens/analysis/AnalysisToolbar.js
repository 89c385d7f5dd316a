import { annotateNode } from '@rookscout/core/chess/gameEdits.js';
import { useTranslation } from 'react-i18next';
import StepToolbar from '../../components/board/StepToolbar.js';
import ToolbarButton from '../../components/board/ToolbarButton.js';
import { useBoardLayoutMode } from '../../components/board/useBoardLayoutMode.js';
import DrawingToolbar, { DRAWING_COLORS } from './DrawingToolbar.js';

const removeShapes = (game, nodeId) => annotateNode(game, nodeId, { arrows: [], squares: [] });

export default function AnalysisToolbar({
  node,
  controls,
  workspace,
  drawingColor,
  onChangeDrawingColor,
  onAnnotate,
}) {
  const { t } = useTranslation();
  const hasSheet = useBoardLayoutMode() === 'portrait';
  const isSheetOpen = workspace.panel !== 'moves';

  if (drawingColor) {
    return (
      <DrawingToolbar
        color={drawingColor}
        hasShapes={node.arrows.length + node.squares.length > 0}
        onChangeColor={onChangeDrawingColor}
        onClear={() => controls.updateGame(removeShapes)}
        onDone={() => onChangeDrawingColor(null)}
      />
    );
  }
  return (
    <StepToolbar
      hasPrevious={node.parentId !== null}
      hasNext={node.children.length > 0}
      onPrevious={controls.stepBack}
      onNext={controls.stepForward}
    >
      {hasSheet && (
        <ToolbarButton
          icon="database-outline"
          label={t('analysis.panels.explorer')}
          isActive={isSheetOpen}
          aria-expanded={isSheetOpen}
          onPress={() => workspace.setPanel(isSheetOpen ? 'moves' : 'explorer')}
        />
      )}
      <ToolbarButton
        icon="comment-edit-outline"
        label={t('analysis.annotate')}
        onPress={onAnnotate}
      />
      <ToolbarButton
        icon="arrow-top-right-thick"
        label={t('analysis.drawing.start')}
        onPress={() => onChangeDrawingColor(DRAWING_COLORS[0])}
      />
      <ToolbarButton icon="swap-vertical" label={t('board.flip')} onPress={controls.flipBoard} />
    </StepToolbar>
  );
}
