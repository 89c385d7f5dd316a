import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import Typography from '../../components/Typography.js';
import { useTools } from '../../hooks/useTools.js';
import { useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';

const MIN_TILE_WIDTH = 138;

export default memo(function ToolGrid() {
  const tools = useTools();
  const { isWide } = useWindowLayout();
  const minWidth = MIN_TILE_WIDTH * useTextScale().fontScale;
  return (
    <View style={styles.grid}>
      {tools.map(({ icon, label, onPress }) => (
        <Card
          key={icon}
          onPress={onPress}
          style={[styles.tile, isWide && styles.thirdWidth, { minWidth }]}
        >
          <IconTile icon={icon} />
          <Typography variant="row" style={styles.label}>
            {label}
          </Typography>
        </Card>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.gap,
  },
  thirdWidth: { flexBasis: '30%' },
  label: { flex: 1 },
});
