import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import PlayerAvatar from '../../components/PlayerAvatar.js';
import Typography from '../../components/Typography.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { formatPoints } from '../../utils/formatPoints.js';

const NO_VALUE = '–';

/** A player's name, with their `standing` in the event once that has loaded. */
export default function PlayerSummary({ player, standing }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const figures = [
    { label: t('broadcasts.rank'), value: standing?.rank },
    {
      label: t('broadcasts.score'),
      value: standing && `${formatPoints(standing.points)} / ${standing.playedCount}`,
    },
    { label: t('broadcasts.rating'), value: player.rating },
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <PlayerAvatar name={player.name} size={56} />
        <View style={styles.identity}>
          <Typography role="heading" variant="heading">
            {player.name}
          </Typography>
          <View style={styles.details}>
            {player.title && <Badge label={player.title} />}
            {player.team && <Typography color="secondary">{player.team}</Typography>}
          </View>
        </View>
      </View>
      <View style={styles.row}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.tile}>
            <Typography
              variant="figure"
              align="center"
              isLtr
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value ?? NO_VALUE}
            </Typography>
            <Typography variant="detail" color="muted" align="center">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    summary: { gap: SPACING.gutter },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    identity: { flex: 1, gap: 2 },
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
    tile: {
      flex: 1,
      paddingVertical: SPACING.small,
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
  });
