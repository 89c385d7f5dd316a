import { useNavigation } from '@react-navigation/native';
import { buildRatingHistory } from '@rookscout/core/masters/preparation/profile.js';
import { NO_TITLE } from '@rookscout/core/players/player.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge.js';
import Button from '../../../components/Button.js';
import PlayerAvatar from '../../../components/PlayerAvatar.js';
import Typography from '../../../components/Typography.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../../theme/layout.js';
import { RADII, SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import { usePlayerSummary } from '../usePlayerSummary.js';
import RatingGraph from './RatingGraph.js';

function RatingTile({ label, rating }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.tile}>
      <Typography variant="heading" align="center">
        {rating ?? '–'}
      </Typography>
      <Typography variant="detail" color="secondary" align="center" numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}

export default function PlayerIdentity({ opponent: { player, games } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const summarizePlayer = usePlayerSummary();
  const ratingHistory = useMemo(() => buildRatingHistory(games), [games]);
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <PlayerAvatar name={player.name} size={isWide ? 56 : 72} />
        <View style={styles.names}>
          <Typography variant={isWide ? 'heading' : 'title'}>{player.name}</Typography>
          <View style={styles.details}>
            {player.title !== NO_TITLE && <Badge label={player.title} tone="warning" />}
            <Typography variant="detail" color="secondary" style={styles.summary}>
              {joinDetails(summarizePlayer(player), player.fideId && `FIDE\u00a0${player.fideId}`)}
            </Typography>
          </View>
        </View>
      </View>
      <View style={styles.tiles}>
        <RatingTile label={t('profile.standard')} rating={player.ratings.standard} />
        <RatingTile label={t('speeds.rapid')} rating={player.ratings.rapid} />
        <RatingTile label={t('speeds.blitz')} rating={player.ratings.blitz} />
      </View>
      <Button
        icon="target"
        label={t('profile.prepare')}
        onPress={() =>
          navigation.navigate('Dossier', { playerId: player.id, name: player.name }, { pop: true })
        }
      />
      {ratingHistory && <RatingGraph {...ratingHistory} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: SPACING.gap, padding: SPACING.gutter },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    names: { flex: 1, gap: SPACING.tight },
    details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
    summary: { flex: 1 },
    tiles: { flexDirection: 'row', gap: SPACING.small },
    tile: {
      flex: 1,
      paddingVertical: SPACING.small,
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
  });
