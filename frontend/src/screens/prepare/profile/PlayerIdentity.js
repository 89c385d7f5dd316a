import { useNavigation } from '@react-navigation/native';
import { buildRatingHistory } from '@rookscout/core/masters/preparation/ratingHistory.js';
import { NO_TITLE } from '@rookscout/core/players/player.js';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge.js';
import Button from '../../../components/Button.js';
import FigureTile from '../../../components/FigureTile.js';
import PlayerAvatar from '../../../components/PlayerAvatar.js';
import Typography from '../../../components/Typography.js';
import { useWindowLayout } from '../../../theme/layout.js';
import { SPACING } from '../../../theme/metrics.js';
import { useTextScale } from '../../../theme/TextScaleContext.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import { usePlayerSummary } from '../usePlayerSummary.js';
import RatingGraph from './RatingGraph.js';

export default memo(function PlayerIdentity({ opponent: { player, games } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useWindowLayout();
  const { hasLargeText } = useTextScale();
  const summarizePlayer = usePlayerSummary();
  const ratingHistory = useMemo(() => buildRatingHistory(games), [games]);
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        {!hasLargeText && <PlayerAvatar name={player.name} size={isWide ? 56 : 72} />}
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
        <FigureTile
          isCompact
          label={t('profile.standard')}
          value={player.ratings.standard ?? '–'}
        />
        <FigureTile isCompact label={t('speeds.rapid')} value={player.ratings.rapid ?? '–'} />
        <FigureTile isCompact label={t('speeds.blitz')} value={player.ratings.blitz ?? '–'} />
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
});

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, padding: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  names: { flex: 1, gap: SPACING.tight },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  summary: { flex: 1 },
  tiles: { flexDirection: 'row', gap: SPACING.small },
});
