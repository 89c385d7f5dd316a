import { computeWinPercent, formatScore } from '@rookscout/core/engine/score.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../theme/AppearanceContext.js';
import DirectionView from '../DirectionView.js';

const EVEN_PERCENT = 50;
const PERCENTS_BY_RESULT = { '1-0': 100, '0-1': 0, '1/2-1/2': EVEN_PERCENT };
const EASE_TIMING = { duration: 300 };

function getWhiteEdge(isVertical, orientation) {
  if (!isVertical) return 'left';
  return orientation === 'white' ? 'bottom' : 'top';
}

function describeEvaluation(score, result) {
  if (result in PERCENTS_BY_RESULT) return { percent: PERCENTS_BY_RESULT[result], text: result };
  if (score) return { percent: computeWinPercent(score), text: formatScore(score) };
  return { percent: EVEN_PERCENT, text: undefined };
}

/** White's winning chances, stretched along its parent. A decided `result` overrides `score`. */
export default memo(function EvaluationBar({
  score,
  result,
  isPending = false,
  isVertical = false,
  thickness = 8,
  orientation = 'white',
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { percent, text } = describeEvaluation(score, result);
  const whiteStyle = useAnimatedStyle(() => {
    const scale = withTiming(percent / 100, EASE_TIMING);
    return { transform: [isVertical ? { scaleY: scale } : { scaleX: scale }] };
  });
  const originStyle = { transformOrigin: getWhiteEdge(isVertical, orientation) };

  return (
    <DirectionView
      accessible
      testID="evaluation-bar"
      role="progressbar"
      aria-label={t('board.evaluation')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={isPending ? undefined : text}
      aria-busy={isPending}
      style={[
        styles.track,
        isVertical ? { width: thickness } : { height: thickness },
        text === undefined && styles.unknown,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.white, originStyle, whiteStyle]} />
      <View style={[styles.midline, isVertical ? styles.horizontalLine : styles.verticalLine]} />
    </DirectionView>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.muted,
      backgroundColor: colors.blackSide,
    },
    unknown: { opacity: 0.3 },
    white: { backgroundColor: colors.whiteSide },
    midline: { backgroundColor: colors.drawSide },
    horizontalLine: { width: '100%', height: 2 },
    verticalLine: { width: 2, height: '100%' },
  });
