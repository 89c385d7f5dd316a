import { START_FEN } from '@rookscout/core/chess/fen.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MiniBoard from '../../components/board/MiniBoard.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import PasteDialog from '../../containers/analysis/PasteDialog.js';
import RecentAnalysisRow from '../../containers/analysis/RecentAnalysisRow.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { SPACING } from '../../theme/metrics.js';

const BOARD_SIZE = 96;

function LatestAnalysis({ summaries }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  if (summaries === null) {
    return <SkeletonRows isBlock rowCount={1} rowHeight={BOARD_SIZE} style={styles.skeleton} />;
  }
  if (summaries.length > 0) {
    return <RecentAnalysisRow summary={summaries[0]} boardSize={BOARD_SIZE} hasChevron />;
  }
  return (
    <ListRow
      leading={<MiniBoard fen={START_FEN} size={BOARD_SIZE} />}
      label={t('analysis.home.boardTitle')}
      detail={t('analysis.home.boardMessage')}
      hasChevron
      onPress={() => openAnalysis()}
    />
  );
}

/** The latest of `summaries`, and the ways to start another analysis. */
export default memo(function ResumeCard({ summaries }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const [isPasting, setIsPasting] = useState(false);
  return (
    <Card isFlush>
      <LatestAnalysis summaries={summaries} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          label={t('analysis.home.newAnalysis')}
          onPress={() => openAnalysis()}
          style={styles.action}
        />
        <Button
          isCompact
          variant="outline"
          label={t('analysis.paste.title')}
          onPress={() => setIsPasting(true)}
          style={styles.action}
        />
      </View>
      {isPasting && <PasteDialog onClose={() => setIsPasting(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  skeleton: { paddingVertical: SPACING.gap },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  action: { flexGrow: 1, paddingHorizontal: SPACING.gap },
});
