import { getOppositeColor, START_FEN } from '@rookscout/core/chess/fen.js';
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import BoardLayout from '../../components/board/BoardLayout.js';
import Toolbar from '../../components/board/Toolbar.js';
import ToolbarButton from '../../components/board/ToolbarButton.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Notice from '../../components/Notice.js';
import TopBar from '../../components/TopBar.js';
import { useTransitionValue } from '../../components/useTransitionValue.js';
import LeaveGuard from '../../containers/LeaveGuard.js';
import { useDraftState } from '../../hooks/useDraftState.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { SPACING } from '../../theme/metrics.js';
import DraggedPiece from './DraggedPiece.js';
import EditorBoard from './EditorBoard.js';
import {
  createEditorState,
  describePosition,
  editorActions,
  EMPTY_FEN,
  reduceEditorState,
} from './editorState.js';
import { MOVE_TOOL } from './editorTools.js';
import FenDialog from './FenDialog.js';
import PiecePalette, { PALETTE_HEIGHT } from './PiecePalette.js';
import PositionOptions from './PositionOptions.js';
import { usePaletteDrag } from './usePaletteDrag.js';

/** Params: `{ fen, variant, orientation }` to start from, and `isSearch` to search when done. */
export default function PositionEditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const triggerHaptic = useHaptics();
  const [state, setState] = useDraftState('position', () => createEditorState(params));
  const [orientation, flipBoard] = useReducer(getOppositeColor, params.orientation ?? 'white');
  const [tool, setTool] = useState(MOVE_TOOL);
  const [isEnteringFen, setIsEnteringFen] = useState(false);
  const [wasRejected, setWasRejected] = useState(false);
  const position = useMemo(() => describePosition(state), [state]);
  const deferredPosition = useTransitionValue(position);
  const [submittedFen, setSubmittedFen] = useState(null);
  const hasUnusedEdits = Boolean(state.previous) && position.fen !== submittedFen;
  const { fen, variant, problems } = validateFen(position.fen, state.variant);
  if (wasRejected && problems.length === 0) setWasRejected(false);

  const openFenDialog = useLatestCallback(() => setIsEnteringFen(true));
  const applyEdit = useLatestCallback((action) => {
    triggerHaptic('selection');
    setState((currentState) => reduceEditorState(currentState, action));
  });

  const { boardRef, draggedLetter, dragProps } = usePaletteDrag(orientation, (placement) =>
    applyEdit(editorActions.setPiece(placement)),
  );

  const createSubmitHandler = (openPosition) => () => {
    setWasRejected(problems.length > 0);
    if (problems.length > 0) {
      triggerHaptic('error');
      return;
    }
    setSubmittedFen(position.fen);
    openPosition({ fen, variant, orientation });
  };
  const openBoard = createSubmitHandler(openAnalysis);
  const searchFiles = createSubmitHandler((searchParams) =>
    navigation.push('PositionSearch', searchParams),
  );
  const loadFen = (source) => applyEdit(editorActions.loadFen(source));

  const header = (
    <TopBar
      title={params.isSearch ? t('positionSearch.title') : t('editor.title')}
      onBack={navigation.goBack}
    >
      {state.previous && (
        <IconButton
          icon="undo"
          isDirectional
          label={t('analysis.undo')}
          onPress={() => applyEdit(editorActions.undoEdit())}
        />
      )}
      {!params.isSearch && (
        <IconButton
          icon="folder-search-outline"
          label={t('positionSearch.findInFiles')}
          onPress={searchFiles}
        />
      )}
    </TopBar>
  );
  const toolbar = (
    <Toolbar>
      <ToolbarButton
        icon="checkerboard"
        label={t('analysis.startPosition')}
        onPress={() => loadFen({ fen: START_FEN, variant: 'standard' })}
      />
      <ToolbarButton
        icon="delete-outline"
        label={t('editor.clearBoard')}
        onPress={() => loadFen({ fen: EMPTY_FEN })}
      />
      <ToolbarButton icon="swap-vertical" label={t('board.flip')} onPress={flipBoard} />
      <Button
        isCompact
        label={params.isSearch ? t('positionSearch.search') : t('common.done')}
        onPress={params.isSearch ? searchFiles : openBoard}
        style={styles.submitButton}
      />
    </Toolbar>
  );

  return (
    <>
      <BoardLayout
        header={header}
        renderBoard={(size) => (
          <EditorBoard
            ref={boardRef}
            size={size}
            fen={position.fen}
            pieces={state.setup.pieces}
            orientation={orientation}
            tool={tool}
            onEdit={applyEdit}
          />
        )}
        boardFooter={<PiecePalette tool={tool} onSelectTool={setTool} {...dragProps} />}
        boardFooterHeight={PALETTE_HEIGHT}
        maxBoardHeightRatio={0.55}
        toolbar={toolbar}
      >
        {wasRejected && (
          <Notice
            tone="danger"
            message={problems.map((code) => t(`fenProblems.${code}`)).join(' ')}
            style={styles.problems}
          />
        )}
        <PositionOptions
          turn={state.setup.turn}
          variant={state.variant}
          position={deferredPosition}
          onEdit={applyEdit}
          onEnterFen={openFenDialog}
        />
      </BoardLayout>
      {draggedLetter && <DraggedPiece letter={draggedLetter} drag={dragProps.drag} />}
      {hasUnusedEdits && <LeaveGuard />}
      {isEnteringFen && (
        <FenDialog fen={position.fen} onLoad={loadFen} onClose={() => setIsEnteringFen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { flex: 2, marginHorizontal: SPACING.tight },
  problems: { marginTop: SPACING.small, marginHorizontal: SPACING.gap },
});
