import { computeWinPercent } from '@rookscout/core/engine/score.js';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import useLatestCallback from 'use-latest-callback';
import { useAppearance, useStyles } from '../../theme/AppearanceContext.js';
import { RADII } from '../../theme/metrics.js';
import { SEVERITY_COLORS } from './severityStyles.js';

const DOT_RADIUS = 4;
// Keeps the first and last ply's cursor and dots clear of the rounded corners.
const HORIZONTAL_INSET = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function createScale({ width, height, plyCount }) {
  const plyWidth = (width - 2 * HORIZONTAL_INSET) / Math.max(plyCount, 1);
  const toY = (score) => height * (1 - computeWinPercent(score) / 100);
  return {
    width,
    height,
    toX: (ply) => HORIZONTAL_INSET + ply * plyWidth,
    toY,
    toDotY: (score) => Math.min(Math.max(toY(score), DOT_RADIUS + 1), height - DOT_RADIUS - 1),
    toPly: (x) => Math.round((x - HORIZONTAL_INSET) / plyWidth),
  };
}

// Memoised, because scrubbing moves only the cursor.
const Curve = memo(function Curve({ evaluations, mistakes, repertoireExits, scale }) {
  const { colors } = useAppearance();
  const { width, height, toX, toY, toDotY } = scale;
  const points = evaluations.flatMap((score, ply) =>
    score ? [{ x: toX(ply), y: toY(score) }] : [],
  );
  if (points.length === 0) return null;
  const startX = evaluations[0] ? 0 : points[0].x;
  const endX = evaluations.at(-1) ? width : points.at(-1).x;
  const outline = points.map(({ x, y }) => `L${x.toFixed(1)} ${y.toFixed(1)}`).join('');
  return (
    <>
      <Rect x={startX} width={endX - startX} height={height} fill={colors.blackSide} />
      <Path
        d={`M${startX} ${height}V${points[0].y}${outline}H${endX}V${height}Z`}
        fill={colors.whiteSide}
      />
      <Line x2={width} y1={height / 2} y2={height / 2} stroke={colors.drawSide} />
      {repertoireExits.map(({ ply, color }) => (
        <Line
          key={color}
          x1={toX(ply)}
          x2={toX(ply)}
          y2={height}
          stroke={colors.drawSide}
          strokeDasharray="3 3"
        />
      ))}
      {mistakes.map(({ ply, after, severity }) => (
        <Circle
          key={ply}
          cx={toX(ply)}
          cy={toDotY(after)}
          r={DOT_RADIUS}
          fill={colors[SEVERITY_COLORS[severity]]}
          stroke={colors.whiteSide}
        />
      ))}
    </>
  );
});

function Cursor({ ply, score, scale }) {
  const { colors } = useAppearance();
  const x = scale.toX(ply);
  return (
    <>
      <Line x1={x} x2={x} y2={scale.height} stroke={colors.graphCursor} strokeWidth={2} />
      {score && (
        <Circle
          cx={x}
          cy={scale.toDotY(score)}
          r={DOT_RADIUS + 1.5}
          fill="none"
          stroke={colors.graphCursor}
          strokeWidth={2}
        />
      )}
    </>
  );
}

/** White's winning chances through the game. Touching or dragging selects a ply. */
export default function ReviewGraph({
  evaluations,
  mistakes,
  repertoireExits,
  ply,
  valueText,
  height,
  onSelectPly,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const plyCount = evaluations.length - 1;
  const scale = useMemo(() => createScale({ width, height, plyCount }), [width, height, plyCount]);
  const selectPly = (nextPly) => onSelectPly(Math.min(Math.max(nextPly, 0), plyCount));
  const handleTouch = useLatestCallback(({ x }) => selectPly(scale.toPly(x)));
  const gesture = useMemo(
    () => Gesture.Pan().runOnJS(true).minDistance(0).onBegin(handleTouch).onUpdate(handleTouch),
    [handleTouch],
  );

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          // With role="slider", iOS gets no adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('review.graph')}
          aria-valuemin={0}
          aria-valuemax={plyCount}
          aria-valuenow={ply}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectPly(ply + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height }}
        >
          {width > 0 && (
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <Curve
                evaluations={evaluations}
                mistakes={mistakes}
                repertoireExits={repertoireExits}
                scale={scale}
              />
              <Cursor ply={ply} score={evaluations[ply]} scale={scale} />
            </Svg>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.muted,
      borderRadius: RADII.input,
      backgroundColor: colors.recess,
    },
  });
