import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatStrength } from '../../components/broadcasts/boardState.js';
import Icon from '../../components/Icon.js';
import Typography from '../../components/Typography.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { formatPoints } from '../../utils/formatPoints.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useTieBreakFormatter } from './useTieBreakFormatter.js';

export const TIE_BREAK_COLUMN_WIDTH = 44;

function FigureText({ style, ...textProps }) {
  return (
    <Typography
      variant="detail"
      color="secondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      style={style}
    />
  );
}

export function StandingsHeader({ isTeamTable, tieBreaks }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <FigureText variant="caption" style={styles.rank}>
        #
      </FigureText>
      <Typography variant="caption" color="secondary" style={styles.identity}>
        {isTeamTable ? t('broadcasts.columns.team') : t('broadcasts.columns.player')}
      </Typography>
      <FigureText variant="caption" style={styles.played}>
        {t('broadcasts.columns.played')}
      </FigureText>
      <FigureText variant="caption" style={styles.points}>
        {isTeamTable ? t('broadcasts.columns.matchPoints') : t('broadcasts.columns.points')}
      </FigureText>
      {tieBreaks.map((name) => (
        <FigureText key={name} variant="caption" style={styles.tieBreak}>
          {t(`broadcasts.tieBreakCodes.${name}`)}
        </FigureText>
      ))}
    </View>
  );
}

/** A player's row, which opens their games, or a team's. */
export default memo(function StandingsRow({
  standing,
  tieBreaks,
  isStriped,
  isFollowed,
  onOpenPlayer,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatTieBreak = useTieBreakFormatter();
  const { rank, player, playedCount, points, tieBreakValues } = standing;
  const name = player?.name ?? standing.name;
  const details = player ? joinDetails(formatStrength(player), player.team) : '';
  const pressProps = player && { role: 'button', onPress: () => onOpenPlayer(player) };
  return (
    <Pressable
      {...pressProps}
      testID="standing"
      focusable={Boolean(player)}
      aria-label={player && t('broadcasts.standingLabel', { rank, name, points })}
      style={({ pressed }) => [
        styles.row,
        isStriped && styles.striped,
        pressed && player && styles.pressed,
      ]}
    >
      <FigureText weight={600} style={styles.rank}>
        {rank}
      </FigureText>
      <View style={styles.identity}>
        <View style={styles.nameLine}>
          {isFollowed && <Icon name="star" size={12} color="accent" />}
          <Typography weight={600} numberOfLines={1} style={styles.name}>
            {name}
          </Typography>
        </View>
        {details !== '' && (
          <Typography variant="detail" color="muted" numberOfLines={1}>
            {details}
          </Typography>
        )}
      </View>
      <FigureText style={styles.played}>{playedCount}</FigureText>
      <FigureText variant="row" weight={700} color="accent" isLtr style={styles.points}>
        {formatPoints(points)}
      </FigureText>
      {tieBreaks.map((tieBreak, index) => (
        <FigureText key={tieBreak} isLtr style={styles.tieBreak}>
          {formatTieBreak(tieBreak, tieBreakValues[index])}
        </FigureText>
      ))}
    </Pressable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.small,
    },
    header: { minHeight: 24, backgroundColor: colors.recess },
    striped: { backgroundColor: colors.fill },
    pressed: { backgroundColor: colors.accentTint },
    rank: { width: 28 },
    identity: { flex: 1, paddingStart: SPACING.tight },
    nameLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    name: { flexShrink: 1 },
    played: { width: 32 },
    points: { width: 40 },
    tieBreak: { width: TIE_BREAK_COLUMN_WIDTH },
  });
