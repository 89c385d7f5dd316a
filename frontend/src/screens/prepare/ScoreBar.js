import { StyleSheet, View } from 'react-native';
import DirectionView from '../../components/DirectionView.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { RADII } from '../../theme/metrics.js';

const SEGMENT_COLORS = { wins: 'accent', draws: 'drawSide', losses: 'danger' };

/** A player's wins, draws and losses. The text beside it carries the same for screen readers. */
export default function ScoreBar({ results }) {
  const { colors } = useAppearance();
  return (
    <DirectionView aria-hidden style={styles.bar}>
      {Object.entries(SEGMENT_COLORS).map(([field, color]) => (
        <View key={field} style={{ flexGrow: results[field], backgroundColor: colors[color] }} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.pill },
});
