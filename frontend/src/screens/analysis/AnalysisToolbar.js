import { annotateNode } from '@rookscout/core/chess/gameEdits.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import StepToolbar from '../../components/board/StepToolbar.js';
import ToolbarButton from '../../components/board/ToolbarButton.js';
import { useBoardLayoutMode } from '../../components/board/useBoardLayoutMode.js';
import DrawingToolbar, { DRAWING_COLORS } from './DrawingToolbar.js';

const removeShapes = (game, nodeId) => annotateNode(game, nodeId, { arrows: [], squares: [] });

export default memo(function AnalysisToolbar({
  hasPrevious,
  hasNext,
  hasShapes,
  controls,
  panel,
  drawingColor,
  onPrevious,
  onChangePanel,
  onChangeDrawingColor,
  onOpenDialog,
}) {
  const { t } = useTranslation();
  const hasPanelTabs = useBoardLayoutMode() === 'landscape';
  const isReferenceOpen = panel !== 'moves';

  if (drawingColor) {
    return (
      <DrawingToolbar
        color={drawingColor}
        hasShapes={hasShapes}
        onChangeColor={onChangeDrawingColor}
        onClear={() => controls.updateGame(removeShapes)}
        onDone={() => onChangeDrawingColor(null)}
      />
    );
  }
  return (
    <StepToolbar
      hasPrevious={hasPrevious}
      hasNext={hasNext}
      onPrevious={onPrevious}
      onNext={controls.stepForward}
    >
      {!hasPanelTabs && (
        <ToolbarButton
          icon="database-outline"
          label={t('analysis.panels.explorer')}
          isActive={isReferenceOpen}
          aria-expanded={isReferenceOpen}
          onPress={() => onChangePanel(isReferenceOpen ? 'moves' : 'explorer')}
        />
      )}
      <ToolbarButton
        icon="comment-edit-outline"
        label={t('analysis.annotate')}
        onPress={() => onOpenDialog('annotation')}
      />
      <ToolbarButton
        icon="arrow-top-right-thick"
        label={t('analysis.drawing.start')}
        onPress={() => onChangeDrawingColor(DRAWING_COLORS[0])}
      />
      <ToolbarButton icon="swap-vertical" label={t('board.flip')} onPress={controls.flipBoard} />
    </StepToolbar>
  );
});
