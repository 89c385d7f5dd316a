import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MoveTree from '../../components/moveTree/MoveTree.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/metrics.js';
import PositionStrip from './PositionStrip.js';

export default function MovesPanel({ game, node, onSelectNode, onLongPressNode }) {
  const { t } = useTranslation();
  return (
    <>
      <MoveTree
        game={game}
        currentNodeId={node.id}
        onSelectNode={onSelectNode}
        onLongPressNode={onLongPressNode}
        emptyState={
          <Typography color="muted" align="center" style={styles.hint}>
            {t('analysis.emptyHint')}
          </Typography>
        }
      />
      <PositionStrip game={game} node={node} onSelectNode={onSelectNode} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.gutter },
});
