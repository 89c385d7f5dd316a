import { formatScore } from '@rookscout/core/engine/score.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/Touchable.js';
import Typography from '../../components/Typography.js';
import { useObservable } from '../../hooks/useObservable.js';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';

function StatusText({ color = 'secondary', ...typographyProps }) {
  return (
    <Typography
      variant="detail"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...typographyProps}
    />
  );
}

function SearchStatus({ engine, state }) {
  const { t } = useTranslation();
  const { targetDepth } = engine;
  const { depth, lines, nodesPerSecond, isSearching } = state;
  if (lines.length === 0) return isSearching && <StatusText>{t('engine.searching')}</StatusText>;
  if (lines[0].pv.length === 0) {
    return (
      <StatusText>{lines[0].mate === 0 ? t('engine.checkmate') : t('engine.stalemate')}</StatusText>
    );
  }

  const progress = isSearching && depth < targetDepth ? `${depth}/${targetDepth}` : String(depth);
  const depthText = (
    <StatusText testID="engine-depth">{t('engine.depth', { progress })}</StatusText>
  );
  if (!isSearching && targetDepth) {
    return (
      <Touchable onPress={engine.removeDepthLimit} style={styles.statusButton}>
        {depthText}
        <StatusText color="accent" weight={700}>
          {t('engine.goDeeper')}
        </StatusText>
      </Touchable>
    );
  }
  return (
    <>
      {depthText}
      {nodesPerSecond > 0 && (
        <StatusText color="muted">
          {t('engine.speed', { speed: Math.round(nodesPerSecond / 1000) })}
        </StatusText>
      )}
    </>
  );
}

/** The score and search progress of a useEngineAnalysis handle. */
export default function EngineReadout({ engine }) {
  const state = useObservable(engine.analysis);
  const [bestLine] = state.lines;
  return (
    <>
      <Typography
        testID="engine-score"
        isLtr
        variant="figure"
        align="center"
        color={bestLine ? 'text' : 'muted'}
        maxFontSizeMultiplier={1}
        style={styles.score}
      >
        {bestLine ? formatScore(bestLine) : '–'}
      </Typography>
      <View style={styles.status}>
        <SearchStatus engine={engine} state={state} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  score: { minWidth: 58, fontVariant: ['tabular-nums'] },
  status: { flex: 1 },
  statusButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
