import { playNullMove } from '@rookscout/core/chess/rules.js';
import { MAX_ENGINE_LINE_COUNT } from '@rookscout/core/contracts/engine.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import DirectionView from '../../components/DirectionView.js';
import EngineLine, { ENGINE_LINE_HEIGHT } from '../../components/engine/EngineLine.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import { useObservable } from '../../hooks/useObservable.js';
import { usePanelMoveHandler } from '../../hooks/usePanelMoveHandler.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import EngineFailure from './EngineFailure.js';
import EngineReadout from './EngineReadout.js';
import EngineStrip from './EngineStrip.js';

function ThreatLine({ line, fen, variant, onPlayMoves }) {
  const nullMove = playNullMove(fen, variant);
  return (
    <EngineLine
      isThreat
      line={line}
      fen={nullMove.fen}
      variant={variant}
      onPlayMoves={(moves) => onPlayMoves([nullMove, ...moves])}
    />
  );
}

function ExpandButton({ isExpanded, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={t('engine.showAllLines')}
      aria-expanded={isExpanded}
      hitSlop={SPACING.small}
      onPress={onPress}
      style={styles.expandButton}
    >
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="secondary" />
    </Touchable>
  );
}

function EngineLines({ engine, lineCount, onPlayMoves }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { lines, threat, error } = useObservable(engine.analysis);
  if (error) {
    return <EngineFailure error={error} onRetry={engine.retrySearch} style={styles.notice} />;
  }

  const threatRowCount = Number(engine.isThreatShown);
  const fullRowCount = Math.min(engine.multiPv + threatRowCount, MAX_ENGINE_LINE_COUNT);
  const collapsedRowCount = Math.min(fullRowCount, lineCount + threatRowCount);
  const rowCount = isExpanded ? fullRowCount : collapsedRowCount;
  const hasThreat = engine.isThreatShown && threat?.pv.length > 0;
  const shownLines = lines.filter(({ pv }) => pv.length > 0).slice(0, rowCount - Number(hasThreat));
  const lineProps = { fen: engine.fen, variant: engine.variant, onPlayMoves };
  return (
    <DirectionView style={[styles.lines, { minHeight: rowCount * ENGINE_LINE_HEIGHT }]}>
      <View style={styles.rows}>
        {hasThreat && <ThreatLine {...lineProps} line={threat} />}
        {shownLines.map((line, index) => (
          <EngineLine key={index} {...lineProps} line={line} />
        ))}
      </View>
      {collapsedRowCount < fullRowCount && (
        <ExpandButton isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      )}
    </DirectionView>
  );
}

/** The controls and lines of a useEngineAnalysis handle. `lineCount` is how many lines fit. */
export default function EnginePanel({ engine, lineCount, onPlayMoves, onOpenReview }) {
  const styles = useStyles(createStyles);
  const playMoves = usePanelMoveHandler(engine.fen, onPlayMoves);
  return (
    <View style={styles.panel}>
      <EngineStrip
        isOn={engine.isOn}
        isThreatShown={engine.isThreatShown}
        readout={engine.isOn && <EngineReadout engine={engine} />}
        onChangeIsOn={engine.setIsOn}
        onChangeIsThreatShown={engine.setIsThreatShown}
        onOpenReview={onOpenReview}
      />
      <DeferredUpdate>
        {engine.isOn && (
          <EngineLines engine={engine} lineCount={lineCount} onPlayMoves={playMoves} />
        )}
      </DeferredUpdate>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { borderBottomWidth: 1, borderBottomColor: colors.recess },
    lines: { flexDirection: 'row', marginBottom: SPACING.tight },
    rows: { flex: 1 },
    expandButton: {
      width: MIN_TOUCH_SIZE,
      height: ENGINE_LINE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    notice: { marginHorizontal: SPACING.gap, marginBottom: SPACING.small },
  });
