import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAYER_ROW_HEIGHT } from '../../../components/board/boardLayoutMetrics.js';
import { formatStrength } from '../../../components/broadcasts/boardState.js';
import ClockOrResult from '../../../components/broadcasts/ClockOrResult.js';
import ColorDisc from '../../../components/ColorDisc.js';
import Touchable from '../../../components/Touchable.js';
import Typography from '../../../components/Typography.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics.js';

const HIT_SLOP = (MIN_TOUCH_SIZE - PLAYER_ROW_HEIGHT) / 2;

/** A player's name, which opens their games, then `children`, then their clock or result. */
export default function LivePlayerRow({ board, color, timing, onOpenPlayer, children }) {
  const { t } = useTranslation();
  const player = board[color];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('broadcasts.openPlayer', { name: player.name })}
        hitSlop={HIT_SLOP}
        onPress={() => onOpenPlayer(player)}
        style={styles.player}
      >
        <ColorDisc color={color} />
        <Typography weight={600} numberOfLines={1} style={styles.name}>
          {player.name}
          {'  '}
          <Typography variant="detail" color="muted">
            {formatStrength(player)}
          </Typography>
        </Typography>
      </Touchable>
      {children}
      <ClockOrResult board={board} color={color} timing={timing} variant="row" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: PLAYER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
  },
  player: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  name: { flexShrink: 1 },
});
