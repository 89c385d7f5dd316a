import { ScrollView, StyleSheet, View } from 'react-native';
import ScreenFrame from '../../components/ScreenFrame.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import { TextScaleProvider } from '../../theme/TextScaleContext.js';
import FolderTree from './FolderTree.js';
import StorageCard from './StorageCard.js';

const SIDEBAR_WIDTH = 240;

/** The frame of the folder and file screens. Wide windows have the folder tree beside the list. */
export default function FilesFrame({ header, folders = [], folderId, onSelectFolder, children }) {
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const { bottom } = useContentInsets();
  return (
    <ScreenFrame>
      {header}
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.sidebar}>
            <ScrollView
              contentContainerStyle={[
                styles.sidebarContent,
                { paddingBottom: bottom + SPACING.small },
              ]}
            >
              <TextScaleProvider isDense>
                <FolderTree
                  folders={folders}
                  currentFolderId={folderId}
                  onSelectFolder={onSelectFolder}
                />
                <StorageCard />
              </TextScaleProvider>
            </ScrollView>
          </View>
        )}
        <View style={styles.list}>{children}</View>
      </View>
    </ScreenFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    sidebar: { width: SIDEBAR_WIDTH, borderEndWidth: 1, borderColor: colors.border },
    sidebarContent: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: SPACING.gap,
      padding: SPACING.small,
    },
    list: { flex: 1 },
  });
