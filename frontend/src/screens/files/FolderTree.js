import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { useRetainedState } from '../../hooks/useRetainedState.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { flattenFolderTree, getFolderPath } from '../../utils/folderTree.js';

const INDENT_WIDTH = 16;
const MAX_INDENT_COUNT = 6;

function FolderRow({ icon, name, depth, isCurrent, onPress, children }) {
  const styles = useStyles(createStyles);
  const color = isCurrent ? 'accent' : 'secondary';
  const indentStyle = {
    paddingStart: SPACING.small + Math.min(depth, MAX_INDENT_COUNT) * INDENT_WIDTH,
  };
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      <Pressable
        role="button"
        accessibilityState={{ selected: isCurrent }}
        onPress={onPress}
        style={({ pressed }) => [styles.folder, indentStyle, pressed && styles.pressed]}
      >
        <Icon name={icon} size={20} color={color} />
        <Typography weight={600} color={color} numberOfLines={1} style={styles.name}>
          {name}
        </Typography>
      </Pressable>
      {children}
    </View>
  );
}

/** All folders, expanded down to the current one. The top level has the id null. */
export default function FolderTree({ folders, currentFolderId, onSelectFolder }) {
  const { t } = useTranslation();
  const [expansionOverrides, setExpansionOverrides] = useRetainedState(
    'folderExpansion',
    new Map(),
  );
  const currentPath = getFolderPath(folders, currentFolderId);
  const isExpanded = (folder) => expansionOverrides.get(folder.id) ?? currentPath.includes(folder);
  const toggleFolder = (folder) =>
    setExpansionOverrides(new Map(expansionOverrides).set(folder.id, !isExpanded(folder)));

  return (
    <View testID="folder-tree">
      <FolderRow
        icon="folder-home-outline"
        name={t('files.allFiles')}
        depth={0}
        isCurrent={currentFolderId === null}
        onPress={() => onSelectFolder(null)}
      />
      {flattenFolderTree(folders, isExpanded).map(({ folder, depth, hasChildren }) => (
        <FolderRow
          key={folder.id}
          icon="folder-outline"
          name={folder.name}
          depth={depth + 1}
          isCurrent={folder.id === currentFolderId}
          onPress={() => onSelectFolder(folder.id)}
        >
          {hasChildren && (
            <IconButton
              icon={isExpanded(folder) ? 'chevron-up' : 'chevron-down'}
              color="muted"
              label={t('files.subfoldersOf', { name: folder.name })}
              aria-expanded={isExpanded(folder)}
              onPress={() => toggleFolder(folder)}
            />
          )}
        </FolderRow>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.input },
    current: { backgroundColor: colors.accentTint },
    folder: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingEnd: SPACING.small,
    },
    pressed: { backgroundColor: colors.fill },
    name: { flex: 1 },
  });
