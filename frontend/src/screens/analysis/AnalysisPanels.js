import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import BoardLayout from '../../components/board/BoardLayout.js';
import { useBoardLayoutMode } from '../../components/board/useBoardLayoutMode.js';
import Deferred from '../../components/Deferred.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import StatusMessage from '../../components/StatusMessage.js';
import UnderlineTabs from '../../components/UnderlineTabs.js';
import ExplorerPanel from '../../containers/explorer/ExplorerPanel.js';
import MyFilesPanel from '../../containers/files/MyFilesPanel.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { MIN_PANEL_HEIGHT, MIN_SHEET_HEIGHT } from './analysisLayout.js';
import ReferenceSheet from './ReferenceSheet.js';

const REFERENCE_PANELS = { explorer: ExplorerPanel, files: MyFilesPanel };
const REFERENCE_NAMES = Object.keys(REFERENCE_PANELS);
const PANEL_NAMES = ['moves', ...REFERENCE_NAMES];

const PanelTabs = memo(function PanelTabs({ names, ...tabProps }) {
  const { t } = useTranslation();
  const tabs = names.map((name) => ({ value: name, label: t(`analysis.panels.${name}`) }));
  return <UnderlineTabs {...tabProps} tabs={tabs} />;
});

/** Fills a tablet's second card while the explorer is closed, so that no query is spent unasked. */
function ExplorerPrompt({ onOpen }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.prompt}>
      <StatusMessage
        isCompact
        icon="database-outline"
        title={t('analysis.explorerPrompt.title')}
        message={t('analysis.explorerPrompt.message')}
        action={{ label: t('analysis.explorerPrompt.open'), onPress: onOpen }}
      />
    </ScrollView>
  );
}

/**
 * A BoardLayout with the moves and the reference panels: in a sheet on an upright phone, in tabs
 * on its side, and side by side on a tablet.
 */
export default function AnalysisPanels({ workspace, referenceProps, children, ...layoutProps }) {
  const { panel, setPanel } = workspace;
  const mode = useBoardLayoutMode();
  const isLandscape = mode === 'landscape';
  const isReferenceOpen = panel !== 'moves';
  const referenceName = isReferenceOpen ? panel : REFERENCE_NAMES[0];
  const ReferencePanel = REFERENCE_PANELS[referenceName];
  useHardwareBack(mode === 'portrait' && isReferenceOpen, () => setPanel('moves'));

  const renderTabs = (names, value) => (
    <PanelTabs names={names} value={value} onChange={setPanel} />
  );
  const renderReference = (ScrollComponent) => (
    <>
      {renderTabs(REFERENCE_NAMES, referenceName)}
      {isReferenceOpen ? (
        <ReferencePanel {...referenceProps} ScrollComponent={ScrollComponent} />
      ) : (
        <ExplorerPrompt onOpen={() => setPanel('explorer')} />
      )}
    </>
  );
  const renderSheet = ({ panelHeight }) => (
    <Deferred>
      <DeferredUpdate>
        <ReferenceSheet
          fen={referenceProps.fen}
          restingHeight={panelHeight}
          onClose={() => setPanel('moves')}
        >
          {renderReference(BottomSheetScrollView)}
        </ReferenceSheet>
      </DeferredUpdate>
    </Deferred>
  );

  return (
    <BoardLayout
      {...layoutProps}
      minPanelHeight={isReferenceOpen ? MIN_SHEET_HEIGHT : MIN_PANEL_HEIGHT}
      secondary={renderReference()}
      renderOverlay={isReferenceOpen ? renderSheet : undefined}
    >
      {isLandscape && renderTabs(PANEL_NAMES, panel)}
      {isLandscape && isReferenceOpen ? <ReferencePanel {...referenceProps} /> : children}
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1 },
});
