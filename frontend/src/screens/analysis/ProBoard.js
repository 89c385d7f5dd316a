import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getNode } from '@rookscout/core/chess/game.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { snapBoardSize } from '../../components/board/boardGeometry.js';
import DirectionView from '../../components/DirectionView.js';
import IconButton from '../../components/IconButton.js';
import { useSnackbar } from '../../components/Snackbar.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../theme/layout.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { useAnalysisControls } from './useAnalysisControls.js';

const CONTROL_STRIP_SIZE = MIN_TOUCH_SIZE + 2 * SPACING.gap;

/** The board fills the shorter side. The controls lie in the margin at the end of the longer. */
function useProBoardLayout() {
  const { width, height, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const safeHeight = height - 2 * Math.max(insets.top, insets.bottom);
  const [shortSide, longSide] = isLandscape ? [safeHeight, safeWidth] : [safeWidth, safeHeight];
  return {
    boardSize: snapBoardSize(Math.min(shortSide, longSide - 2 * CONTROL_STRIP_SIZE)),
    controlsStyle: isLandscape
      ? { right: insets.right + SPACING.gap }
      : { bottom: insets.bottom + SPACING.gap, flexDirection: 'row' },
  };
}

function ProBoardControls({ node, controls, style }) {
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
export default function ProBoard({ analysis: { id, game, nodeId, orientation } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const controls = useAnalysisControls(id);
  const { boardSize, controlsStyle } = useProBoardLayout();
  const [areControlsShown, setAreControlsShown] = useState(true);
  const isFocused = useIsFocused();
  const showSnackbar = useSnackbar();
  const node = getNode(game, nodeId);
  useKeepAwake();

  useEffect(() => {
    if (isFocused) showSnackbar({ message: t('proBoard.hint') });
  }, [isFocused, showSnackbar, t]);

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
      <ConnectedBoard
        size={boardSize}
        fen={node.fen}
        variant={game.variant}
        orientation={orientation}
        lastMove={node}
        onMove={playMove}
      />
      {areControlsShown && (
        <ProBoardControls node={node} controls={controls} style={controlsStyle} />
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
    controls: {
      position: 'absolute',
      gap: SPACING.gutter,
      padding: SPACING.tight,
      borderRadius: RADII.pill,
      backgroundColor: colors.fill,
    },
  });
