import { parseResult } from '@rookscout/core/chess/result.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { snapBoardSize } from '../../components/board/boardGeometry.js';
import EvaluationBar from '../../components/board/EvaluationBar.js';
import MiniBoard from '../../components/board/MiniBoard.js';
import { formatStrength, toScore } from '../../components/broadcasts/boardState.js';
import ClockOrResult from '../../components/broadcasts/ClockOrResult.js';
import Card from '../../components/Card.js';
import DirectionView from '../../components/DirectionView.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import Typography from '../../components/Typography.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { joinDetails } from '../../utils/joinDetails.js';

const BAR_WIDTH = 6;
const BAR_GAP = 2;
const MIN_PADDING = 5;

function PlayerRow({ board, color, timing, shortNames, isFollowed, onOpenPlayer }) {
  const { t } = useTranslation();
  const player = board[color];
  const details = player.team ? joinDetails(player.rating, player.team) : formatStrength(player);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('broadcasts.openPlayer', { name: player.name })}
        onPress={() => onOpenPlayer(player)}
        style={styles.player}
      >
        <View style={styles.row}>
          {isFollowed(player) && <Icon name="star" size={12} color="accent" />}
          <Typography variant="detail" weight={600} numberOfLines={1} style={styles.name}>
            {shortNames.get(player.name)}
          </Typography>
        </View>
        {details !== '' && (
          <Typography variant="caption" weight={400} color="muted" numberOfLines={1}>
            {details}
          </Typography>
        )}
      </Touchable>
      <ClockOrResult board={board} color={color} timing={timing} />
    </View>
  );
}

/** Memoised, so that a move redraws only its own card. */
export default memo(function BoardCard({ board, width, onOpenGame, ...playerRowProps }) {
  const { t } = useTranslation();
  const boardSize = snapBoardSize(width - 2 * MIN_PADDING - BAR_WIDTH - BAR_GAP);
  return (
    <Card isFlush testID="board-card" style={[styles.card, { width }]}>
      <View style={{ width: boardSize + BAR_GAP + BAR_WIDTH }}>
        <PlayerRow board={board} color="black" {...playerRowProps} />
        <DirectionView style={styles.position}>
          <Touchable
            aria-label={t('broadcasts.openGame', {
              white: board.white.name,
              black: board.black.name,
            })}
            onPress={() => onOpenGame(board.gameId)}
          >
            <MiniBoard fen={board.fen} lastMove={board.lastMove} size={boardSize} />
          </Touchable>
          <EvaluationBar
            isVertical
            thickness={BAR_WIDTH}
            score={toScore(board)}
            result={parseResult(board.result).result}
          />
        </DirectionView>
        <PlayerRow board={board} color="white" {...playerRowProps} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'center', alignItems: 'center', marginBottom: SPACING.gap },
  position: { flexDirection: 'row', gap: BAR_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  player: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
