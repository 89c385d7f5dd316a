import { getMainRating, NO_TITLE } from '@rookscout/core/players/player.js';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import PlayerAvatar from '../../components/PlayerAvatar.js';
import Typography from '../../components/Typography.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE, useTextScale } from '../../theme/TextScaleContext.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { usePlayerSummary } from './usePlayerSummary.js';

/** A player in any list. `detail` replaces the usual second line, and `action` is a separate control. */
export default function PlayerRow({ player, detail, leading, badge, action, ...pressableProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { hasLargeText } = useTextScale();
  const summarizePlayer = usePlayerSummary();
  const { name, title, gameCount } = player;
  const rating = getMainRating(player);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        testID="player-row"
        {...pressableProps}
        style={({ pressed }) => [
          styles.content,
          action && styles.beforeAction,
          pressed && styles.pressed,
        ]}
      >
        {leading ?? (!hasLargeText && <PlayerAvatar name={name} />)}
        <View style={styles.texts}>
          <View style={styles.line}>
            {title !== NO_TITLE && <Badge label={title} tone="warning" />}
            <Typography variant="row" numberOfLines={hasLargeText ? 2 : 1} style={styles.text}>
              {name}
            </Typography>
          </View>
          <View style={styles.line}>
            {badge}
            <Typography
              variant="detail"
              color="muted"
              numberOfLines={hasLargeText ? undefined : 2}
              style={styles.text}
            >
              {detail ??
                joinDetails(
                  summarizePlayer(player),
                  gameCount && t('common.gameCount', { count: gameCount }),
                )}
            </Typography>
          </View>
        </View>
        {rating !== null && (
          <Typography weight={600} color="secondary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {rating}
          </Typography>
        )}
      </Pressable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingStart: SPACING.gutter,
      paddingEnd: SPACING.gutter,
      paddingVertical: SPACING.small,
    },
    beforeAction: { paddingEnd: SPACING.tight },
    pressed: { backgroundColor: colors.fill },
    texts: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    text: { flexShrink: 1 },
    action: { paddingEnd: SPACING.tight },
  });
