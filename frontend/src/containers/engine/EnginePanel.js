import { playNullMove } from '@rookscout/core/chess/rules.js';
import { StyleSheet, View } from 'react-native';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import DirectionView from '../../components/DirectionView.js';
import EngineLine, { ENGINE_LINE_HEIGHT } from '../../components/engine/EngineLine.js';
import { useObservable } from '../../hooks/useObservable.js';
import { usePanelMoveHandler } from '../../hooks/usePanelMoveHandler.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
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

function EngineLines({ engine, rowCount, onPlayMoves }) {
  const styles = useStyles(createStyles);
  const { lines, threat, error } = useObservable(engine.analysis);
  if (error) {
    return <EngineFailure error={error} onRetry={engine.retrySearch} style={styles.notice} />;
  }

  const hasThreat = engine.isThreatShown && threat?.pv.length > 0;
  const shownLines = lines.filter(({ pv }) => pv.length > 0).slice(0, rowCount - Number(hasThreat));
  const lineProps = { fen: engine.fen, variant: engine.variant, onPlayMoves };
  return (
    <DirectionView style={[styles.lines, { minHeight: rowCount * ENGINE_LINE_HEIGHT }]}>
      {hasThreat && <ThreatLine {...lineProps} line={threat} />}
      {shownLines.map((line, index) => (
        <EngineLine key={index} {...lineProps} line={line} />
      ))}
    </DirectionView>
  );
}

/** The controls and lines of a useEngineAnalysis handle. `lineCount` is how many lines fit. */
export default function EnginePanel({ engine, lineCount, onPlayMoves, onOpenReview }) {
  const styles = useStyles(createStyles);
  const rowCount = Math.min(lineCount, engine.multiPv + Number(engine.isThreatShown));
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
        {engine.isOn && <EngineLines engine={engine} rowCount={rowCount} onPlayMoves={playMoves} />}
      </DeferredUpdate>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { borderBottomWidth: 1, borderBottomColor: colors.recess },
    lines: { marginBottom: SPACING.tight },
    notice: { marginHorizontal: SPACING.gap, marginBottom: SPACING.small },
  });
