import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import FigureTile from '../../components/FigureTile.js';
import PlayerAvatar from '../../components/PlayerAvatar.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/metrics.js';
import { formatPoints } from '../../utils/formatPoints.js';

const NO_VALUE = '–';

/** A player's name, with their `standing` in the event once that has loaded. */
export default function PlayerSummary({ player, standing }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('broadcasts.rank'), value: standing?.rank },
    {
      label: t('broadcasts.score'),
      value:
        standing &&
        t('broadcasts.scoreValue', {
          score: `${formatPoints(standing.points)} / ${standing.playedCount}`,
        }),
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
            {player.title && <Badge label={player.title} tone="warning" />}
            {player.team && <Typography color="secondary">{player.team}</Typography>}
          </View>
        </View>
      </View>
      <View style={styles.row}>
        {figures.map(({ label, value }) => (
          <FigureTile key={label} isCompact label={label} value={value ?? NO_VALUE} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  identity: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
});
