import { getNode } from '@rookscout/core/chess/game.js';
import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import EngineEvaluationBar from '../../containers/engine/EngineEvaluationBar.js';
import EnginePanel from '../../containers/engine/EnginePanel.js';
import { useEngineAnalysis } from '../../hooks/useEngineAnalysis.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { usePanelMoveHandler } from '../../hooks/usePanelMoveHandler.js';
import AnalysisBoard from './AnalysisBoard.js';
import AnalysisDialog from './AnalysisDialog.js';
import AnalysisHeader from './AnalysisHeader.js';
import { useEngineLineCount } from './analysisLayout.js';
import AnalysisNotice from './AnalysisNotice.js';
import AnalysisPanels from './AnalysisPanels.js';
import AnalysisToolbar from './AnalysisToolbar.js';
import HeaderActions from './HeaderActions.js';
import MovesPanel from './MovesPanel.js';
import { useAnalysisControls } from './useAnalysisControls.js';
import { useAutosave } from './useAutosave.js';
import { useOpenReview } from './useOpenReview.js';
import { useRepair } from './useRepair.js';

function useWorkspaceEngine({ game, nodeId }, { isEngineOn, setIsEngineOn }) {
  const engine = useEngineAnalysis({ game, nodeId, isInitiallyOn: isEngineOn });
  useEffect(() => startTransition(() => setIsEngineOn(engine.isOn)), [setIsEngineOn, engine.isOn]);
  return engine;
}

function getSaveStatus(game, libraryGame) {
  if (!libraryGame) return 'notInFile';
  return libraryGame.game === game ? 'saved' : 'saving';
}

/** A live game adds player rows, the server's `knownScore`, and its notices as `children`. */
export default function AnalysisView({
  analysis,
  workspace,
  paging,
  aboveBoard,
  belowBoard,
  knownScore,
  children,
}) {
  const { game, nodeId, orientation, libraryGame } = analysis;
  const node = getNode(game, nodeId);
  const controls = useAnalysisControls(analysis.id);
  const autosave = useAutosave(analysis);
  const repair = useRepair(analysis, controls, workspace.revealMoves);
  const engine = useWorkspaceEngine(repair.position, workspace);
  const boardNode = getNode(repair.position.game, repair.position.nodeId);
  const playMoves = repair.isActive ? repair.playMoves : controls.playMoves;
  const playMove = (move) => playMoves([move]);
  const playPanelMove = usePanelMoveHandler(boardNode.fen, playMove);
  const stepBack = useLatestCallback(repair.hasMoves ? repair.undoMove : controls.stepBack);
  const openReview = useOpenReview(analysis);
  const engineLineCount = useEngineLineCount({
    hasPlayerRows: Boolean(aboveBoard),
    panel: workspace.panel,
  });
  const [drawingColor, setDrawingColor] = useState(null);
  useHardwareBack(drawingColor !== null, () => setDrawingColor(null));
  useHardwareBack(repair.isActive, repair.cancel);
  const dialogRef = useRef(null);
  const openDialog = useLatestCallback((name, dialogNodeId) =>
    dialogRef.current.openDialog(name, dialogNodeId),
  );

  // Neither the header nor the toolbar renders again for a step.
  const canUndo = analysis.undoStack.length > 0;
  const header = useMemo(
    () => (
      <AnalysisHeader game={game} paging={paging}>
        <HeaderActions
          canUndo={canUndo}
          saveStatus={getSaveStatus(game, libraryGame)}
          controls={controls}
          onOpenDialog={openDialog}
        />
      </AnalysisHeader>
    ),
    [game, libraryGame, paging, canUndo, controls, openDialog],
  );
  const renderBoard = (size) => (
    <AnalysisBoard
      size={size}
      game={repair.position.game}
      node={boardNode}
      orientation={orientation}
      engine={engine}
      drawingColor={repair.isActive ? null : drawingColor}
      controls={controls}
      onMove={playMove}
      onTouchChange={(isTouching) => paging?.setSwipeEnabled(!isTouching)}
    />
  );
  const toolbar = (
    <AnalysisToolbar
      hasPrevious={boardNode.parentId !== null}
      hasNext={node.children.length > 0}
      hasShapes={node.arrows.length + node.squares.length > 0}
      controls={controls}
      panel={workspace.panel}
      drawingColor={drawingColor}
      onPrevious={stepBack}
      onChangePanel={workspace.setPanel}
      onChangeDrawingColor={setDrawingColor}
      onOpenDialog={openDialog}
    />
  );
  const referenceProps = {
    fen: boardNode.fen,
    variant: game.variant,
    orientation,
    onPlayMove: playPanelMove,
    onRequestEngine: () => {
      engine.setIsOn(true);
      workspace.revealMoves();
    },
  };

  return (
    <>
      <AnalysisPanels
        header={<DeferredUpdate>{header}</DeferredUpdate>}
        renderBoard={renderBoard}
        aboveBoard={aboveBoard}
        belowBoard={belowBoard}
        renderEvaluationBar={({ isVertical }) => (
          <EngineEvaluationBar
            engine={engine}
            knownScore={knownScore}
            isVertical={isVertical}
            orientation={orientation}
          />
        )}
        summary={
          <EnginePanel
            engine={engine}
            lineCount={engineLineCount}
            onPlayMoves={playMoves}
            onOpenReview={openReview}
          />
        }
        toolbar={toolbar}
        workspace={workspace}
        referenceProps={referenceProps}
      >
        {children}
        <AnalysisNotice
          analysis={analysis}
          autosave={autosave}
          repair={repair}
          isDrawing={drawingColor !== null}
          onOpenDialog={openDialog}
        />
        <MovesPanel
          game={game}
          node={node}
          onSelectNode={controls.goToNode}
          onLongPressNode={(pressedNodeId) => openDialog('moveMenu', pressedNodeId)}
        />
      </AnalysisPanels>
      <AnalysisDialog
        ref={dialogRef}
        analysis={analysis}
        paging={paging}
        controls={controls}
        repair={repair}
      />
    </>
  );
}
