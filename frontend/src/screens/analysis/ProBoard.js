import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getNode } from '@rookscout/core/chess/game.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { snapBoardSize } from '../../components/board/boardGeometry.js';
import DirectionView from '../../components/DirectionView.js';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import EngineSourceChip from '../../containers/engine/EngineSourceChip.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useIsCloudBilled } from '../../hooks/useIsCloudBilled.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../theme/layout.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE } from '../../theme/TextScaleContext.js';
import { useAnalysisControls } from './useAnalysisControls.js';

const CONTROL_STRIP_SIZE = MIN_TOUCH_SIZE + 2 * SPACING.gap;
const HINT_DURATION_MS = 5000;

/** The board fills the shorter side. The hint and the controls lie in the longer side's margins. */
function useProBoardLayout() {
  const { width, height, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const safeHeight = height - 2 * Math.max(insets.top, insets.bottom);
  const [shortSide, longSide] = isLandscape ? [safeHeight, safeWidth] : [safeWidth, safeHeight];
  const boardSize = snapBoardSize(Math.min(shortSide, longSide - 2 * CONTROL_STRIP_SIZE));
  const marginSize = (longSide - boardSize) / 2;
  return {
    boardSize,
    hintStyle: isLandscape
      ? { left: (width - safeWidth) / 2, width: marginSize }
      : { top: (height - safeHeight) / 2, height: marginSize },
    controlsStyle: isLandscape
      ? { right: insets.right + SPACING.gap }
      : { bottom: insets.bottom + SPACING.gap, flexDirection: 'row' },
  };
}

function ControlsHint({ style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isShown, setIsShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;
  return (
    <View style={[styles.hint, style]}>
      <Typography
        variant="detail"
        color="secondary"
        align="center"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      >
        {t('proBoard.hint')}
      </Typography>
    </View>
  );
}

/** A cloud session is billed under the Pro Board too, so its cost replaces the hint. */
function MarginContent({ style }) {
  const styles = useStyles(createStyles);
  const isBilled = useIsCloudBilled();
  if (!isBilled) return <ControlsHint style={style} />;
  return (
    <View style={[styles.cloudMeter, style]}>
      <EngineSourceChip />
    </View>
  );
}

function ProBoardControls({ node, canUndo, controls, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.controls, style]}>
      <IconButton
        icon="fullscreen-exit"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <IconButton icon="swap-vertical" label={t('board.flip')} onPress={controls.flipBoard} />
      <IconButton
        icon="undo"
        label={t('analysis.undo')}
        disabled={!canUndo}
        onPress={controls.undoEdit}
      />
      <IconButton
        icon="chevron-left"
        label={t('board.previousMove')}
        disabled={node.parentId === null}
        onPress={controls.stepBack}
      />
      <IconButton
        icon="chevron-right"
        label={t('board.nextMove')}
        disabled={node.children.length === 0}
        onPress={controls.stepForward}
      />
    </View>
  );
}

/** The board alone. A tap outside it shows or hides the controls, and a move hides them. */
export default function ProBoard({ analysis: { id, game, nodeId, orientation, undoStack } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const controls = useAnalysisControls(id);
  const { boardSize, hintStyle, controlsStyle } = useProBoardLayout();
  const [areControlsShown, setAreControlsShown] = useState(true);
  const isFocused = useIsFocused();
  const node = getNode(game, nodeId);
  useKeepAwake();

  function playMove(move) {
    controls.playMoves([move]);
    setAreControlsShown(false);
  }

  return (
    <DirectionView testID="pro-board" style={styles.screen}>
      <StatusBar hidden={isFocused} />
      <Pressable
        role="button"
        aria-label={areControlsShown ? t('proBoard.hideControls') : t('proBoard.showControls')}
        onPress={() => setAreControlsShown(!areControlsShown)}
        style={StyleSheet.absoluteFill}
      />
      <MarginContent style={hintStyle} />
      <ConnectedBoard
        size={boardSize}
        fen={node.fen}
        variant={game.variant}
        orientation={orientation}
        lastMove={node}
        onMove={playMove}
      />
      {areControlsShown && (
        <ProBoardControls
          node={node}
          canUndo={undoStack.length > 0}
          controls={controls}
          style={controlsStyle}
        />
      )}
    </DirectionView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.page,
    },
    hint: {
      position: 'absolute',
      justifyContent: 'center',
      paddingHorizontal: SPACING.small,
      pointerEvents: 'none',
    },
    cloudMeter: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    controls: {
      position: 'absolute',
      gap: SPACING.gutter,
      padding: SPACING.tight,
      borderRadius: RADII.pill,
      backgroundColor: colors.fill,
    },
  });
