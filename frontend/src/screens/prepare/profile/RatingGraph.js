import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import DirectionView from '../../../components/DirectionView.js';
import Section from '../../../components/Section.js';
import Typography from '../../../components/Typography.js';
import { useAppearance } from '../../../theme/AppearanceContext.js';
import { SPACING } from '../../../theme/metrics.js';

const GRAPH_HEIGHT = 56;
const MARKER_RADIUS = 4;

/** Maps `value` between the extremes of `values` to a coordinate that keeps a marker inside `length`. */
function createScale(values, length) {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return (value) =>
    MARKER_RADIUS + (range ? (value - minimum) / range : 0.5) * (length - 2 * MARKER_RADIUS);
}

function RatingLine({ points, width }) {
  const { colors } = useAppearance();
  const scaleDay = createScale(
    points.map(({ day }) => day),
    width,
  );
  const scaleRating = createScale(
    points.map(({ rating }) => rating),
    GRAPH_HEIGHT,
  );
  const coordinates = points.map(({ day, rating }) => [
    scaleDay(day),
    GRAPH_HEIGHT - scaleRating(rating),
  ]);
  const [lastX, lastY] = coordinates.at(-1);
  const area = [[coordinates[0][0], GRAPH_HEIGHT], ...coordinates, [lastX, GRAPH_HEIGHT]];
  return (
    <Svg width={width} height={GRAPH_HEIGHT}>
      <Polygon points={area.join(' ')} fill={colors.accentTint} />
      <Polyline
        points={coordinates.join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={MARKER_RADIUS} fill={colors.accent} />
    </Svg>
  );
}

export default function RatingGraph({ speed, points }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const ratings = points.map(({ rating }) => rating);
  const [lowest, highest] = [Math.min(...ratings), Math.max(...ratings)];
  const years = [...new Set([points[0].year, points.at(-1).year])].join('–');
  return (
    <Section
      title={t('profile.ratingGraph')}
      detail={t('profile.ratingPeriod', { speed: t(`speeds.${speed}`), years })}
    >
      <DirectionView
        accessible
        role="img"
        aria-label={t('profile.ratingGraphLabel', { lowest, highest, latest: ratings.at(-1) })}
        style={styles.graph}
      >
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && <RatingLine points={points} width={width} />}
        </View>
        <View style={styles.axis}>
          {[highest, lowest].map((rating, index) => (
            <Typography key={index} variant="caption" color="muted">
              {rating}
            </Typography>
          ))}
        </View>
      </DirectionView>
    </Section>
  );
}

const styles = StyleSheet.create({
  graph: { height: GRAPH_HEIGHT, flexDirection: 'row', gap: SPACING.small },
  plot: { flex: 1, overflow: 'hidden' },
  axis: { justifyContent: 'space-between' },
});
