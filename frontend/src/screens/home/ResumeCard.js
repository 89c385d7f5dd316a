import { START_FEN } from '@rookscout/core/chess/fen.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MiniBoard from '../../components/board/MiniBoard.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import Touchable from '../../components/Touchable.js';
import Typography from '../../components/Typography.js';
import PasteDialog from '../../containers/analysis/PasteDialog.js';
import { useAnalysisPreview } from '../../hooks/useAnalysisPreview.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';

const SMALL_BOARD_SIZE = 56;
const PHONE_BOARD_SIZE = 96;
const TABLET_BOARD_SIZE = 272;

function PhoneCard({ preview, actions }) {
  const { boardProps, ...rowProps } = preview ?? {};
  const { hasLargeText, hasVeryLargeText } = useTextScale();
  const boardSize = hasLargeText ? SMALL_BOARD_SIZE : PHONE_BOARD_SIZE;
  return (
    <Card isFlush>
      {preview ? (
        <ListRow
          leading={!hasVeryLargeText && <MiniBoard {...boardProps} size={boardSize} />}
          hasChevron
          {...rowProps}
        />
      ) : (
        <SkeletonRows isBlock rowCount={1} rowHeight={PHONE_BOARD_SIZE} style={styles.skeleton} />
      )}
      <View style={[styles.actions, styles.phoneActions]}>{actions}</View>
    </Card>
  );
}

function TabletCard({ preview, actions }) {
  const { t } = useTranslation();
  if (!preview) return <SkeletonRows isBlock rowCount={1} rowHeight={TABLET_BOARD_SIZE} />;
  const { testID, boardProps, label, detail, onPress } = preview;
  return (
    <Card style={styles.tabletCard}>
      <Touchable testID={testID} aria-label={label} onPress={onPress}>
        <MiniBoard {...boardProps} size={TABLET_BOARD_SIZE} />
      </Touchable>
      <View style={styles.tabletBody}>
        <Typography variant="title" numberOfLines={2}>
          {label}
        </Typography>
        <Typography color="secondary" style={styles.detail}>
          {detail}
        </Typography>
        <Button label={t('analysis.paste.open')} onPress={onPress} />
        <View style={styles.actions}>{actions}</View>
      </View>
    </Card>
  );
}

/** The latest analysis, an empty board when there is none, or null until `summaries` has loaded. */
function useLatestPreview(summaries) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const createPreview = useAnalysisPreview();
  if (summaries === null) return null;
  if (summaries.length > 0) return { testID: 'recent-analysis', ...createPreview(summaries[0]) };
  return {
    boardProps: { fen: START_FEN },
    label: t('analysis.home.boardTitle'),
    detail: t('analysis.home.boardMessage'),
    onPress: () => openAnalysis(),
  };
}

/** The latest of `summaries`, and the ways to start another analysis. */
export default memo(function ResumeCard({ summaries }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const preview = useLatestPreview(summaries);
  const [isPasting, setIsPasting] = useState(false);
  const { isTablet } = useWindowLayout();
  const { hasVeryLargeText } = useTextScale();
  const CardLayout = isTablet && !hasVeryLargeText ? TabletCard : PhoneCard;
  const actions = (
    <>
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
    </>
  );
  return (
    <>
      <CardLayout preview={preview} actions={actions} />
      {isPasting && <PasteDialog onClose={() => setIsPasting(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  skeleton: { paddingVertical: SPACING.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  phoneActions: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  action: { flexGrow: 1, paddingHorizontal: SPACING.gap },
  tabletCard: { flexDirection: 'row', gap: SPACING.section },
  tabletBody: { flex: 1, gap: SPACING.small },
  detail: { flexGrow: 1 },
});
