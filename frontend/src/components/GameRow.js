import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { SPACING } from '../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE, useTextScale } from '../theme/TextScaleContext.js';
import { formatPlayerName } from '../utils/formatPlayerName.js';
import { formatResult } from '../utils/formatResult.js';
import ColorDisc from './ColorDisc.js';
import Typography from './Typography.js';

const PlayerLine = memo(function PlayerLine({ color, name, rating }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.playerLine}>
      <ColorDisc color={color} />
      <Typography weight={600} numberOfLines={1} style={styles.name}>
        {formatPlayerName(name)}
      </Typography>
      {Boolean(rating) && (
        <Typography variant="detail" color="muted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {rating}
        </Typography>
      )}
    </View>
  );
});

/** A game in any list. `white` and `black` are `{ name, rating }`; `detail` is a third line. */
export default function GameRow({
  white,
  black,
  result,
  year,
  detail,
  leading,
  trailing,
  isSelected = false,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const { hasLargeText } = useTextScale();
  return (
    <Pressable
      role="button"
      testID="game-row"
      {...pressableProps}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {leading}
      <View style={styles.players}>
        <PlayerLine color="white" name={white.name} rating={white.rating} />
        <PlayerLine color="black" name={black.name} rating={black.rating} />
        {Boolean(detail) && (
          <Typography variant="detail" color="muted" numberOfLines={hasLargeText ? 2 : 1}>
            {detail}
          </Typography>
        )}
      </View>
      {trailing}
      <View style={styles.outcome}>
        <Typography weight={700} isLtr maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {formatResult(result)}
        </Typography>
        {Boolean(year) && (
          <Typography variant="detail" color="muted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {year}
          </Typography>
        )}
      </View>
    </Pressable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.small,
      borderBottomWidth: 1,
      borderBottomColor: colors.recess,
    },
    selected: { backgroundColor: colors.accentTint },
    pressed: { backgroundColor: colors.fill },
    players: { flex: 1 },
    playerLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
    name: { flexShrink: 1 },
    outcome: { minWidth: 40, alignItems: 'center' },
  });
