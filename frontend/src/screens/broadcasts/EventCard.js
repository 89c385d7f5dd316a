import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LiveBadge from '../../components/broadcasts/LiveBadge.js';
import Card from '../../components/Card.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { TextScaleProvider } from '../../theme/TextScaleContext.js';
import { joinDetails } from '../../utils/joinDetails.js';
import EventEmblem from './EventEmblem.js';
import { findCurrentRound, findNextRound, getEventStatus } from './rounds.js';
import TopBoards from './TopBoards.js';
import { useRoundName } from './useRoundName.js';

function useScheduleText(broadcast, status) {
  const { t } = useTranslation();
  const formatRoundName = useRoundName();
  const { formatDate, formatDateTime } = useFormatters();
  const currentRound = findCurrentRound(broadcast);
  if (!currentRound) return t('broadcasts.noRounds');
  if (status === 'live') return formatRoundName(currentRound.name);
  if (status === 'finished') {
    return t('broadcasts.endedOn', { date: formatDate(currentRound.startsAt) });
  }
  const nextRound = findNextRound(broadcast);
  return joinDetails(formatRoundName(nextRound.name), formatDateTime(nextRound.startsAt));
}

export default function EventCard({ broadcast, hasPreview, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, location, speed, format, rounds } = broadcast;
  const status = getEventStatus(broadcast);
  const scheduleText = useScheduleText(broadcast, status);
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <View style={styles.row}>
        <EventEmblem speed={speed} isLive={status === 'live'} />
        <View style={styles.fill}>
          <Typography variant="row">{name}</Typography>
          <Typography variant="detail" color="muted">
            {joinDetails(t(`speeds.${speed}`), t(`broadcasts.formats.${format}`), location)}
          </Typography>
        </View>
      </View>
      <TextScaleProvider isDense>
        {hasPreview && <TopBoards roundId={findCurrentRound(broadcast).id} />}
        <View style={styles.schedule}>
          <View style={styles.row}>
            {status === 'live' && <LiveBadge />}
            <Typography variant="detail" weight={600} color="secondary" style={styles.fill}>
              {scheduleText}
            </Typography>
            {rounds.length > 0 && (
              <Typography variant="detail" color="muted">
                {t('broadcasts.roundCount', { count: rounds.length })}
              </Typography>
            )}
          </View>
          <View style={styles.progress}>
            {rounds.map((round) => (
              <View key={round.id} style={[styles.segment, styles[round.status]]} />
            ))}
          </View>
        </View>
      </TextScaleProvider>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { justifyContent: 'space-between', gap: SPACING.gap },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    fill: { flex: 1 },
    schedule: { gap: SPACING.small },
    progress: { flexDirection: 'row', gap: 2 },
    segment: { flex: 1, height: 4, borderRadius: RADII.pill },
    upcoming: { backgroundColor: colors.recess },
    live: { backgroundColor: colors.danger },
    finished: { backgroundColor: colors.accent },
  });
