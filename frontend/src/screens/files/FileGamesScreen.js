import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import IconButton from '../../components/IconButton.js';
import SearchField from '../../components/SearchField.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useFileTree } from '../../hooks/useFileTree.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';
import { joinDetails } from '../../utils/joinDetails.js';
import EntryDialog from './EntryDialog.js';
import FilesFrame from './FilesFrame.js';
import GameList from './GameList.js';
import GameSelectionBar from './GameSelectionBar.js';
import LibraryList from './LibraryList.js';
import SortButton from './SortButton.js';
import { GAME_SORTS, useFileGames } from './useFileGames.js';
import { useSelection } from './useSelection.js';

const FILTER_DELAY_MS = 200;

/** Holds the typed text itself, so that a key does not render the list. */
function FilterField({ onSettled }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const settledText = useDebouncedValue(text, FILTER_DELAY_MS);
  useEffect(() => onSettled(settledText), [onSettled, settledText]);
  return (
    <SearchField
      label={t('files.filterGames')}
      value={text}
      onChangeText={setText}
      style={styles.filter}
    />
  );
}

function FileHeader({ file, folders, selection, navigation }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [dialog, setDialog] = useState(null);
  const subtitleParts = [
    file.repertoireColor && t(`files.repertoires.${file.repertoireColor}`),
    t('common.gameCount', { count: file.gameCount }),
    formatBytes(file.sizeBytes),
  ];
  const selectAction = file.gameCount > 0 && {
    icon: 'checkbox-multiple-marked-circle-outline',
    label: t('files.selectGames'),
    onPress: () => selection.selectIds([]),
  };
  return (
    <TopBar title={file.name} subtitle={joinDetails(...subtitleParts)} onBack={navigation.goBack}>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setDialog({ entry: { ...file, kind: 'file' }, step: 'menu' })}
      />
      {dialog && (
        <EntryDialog
          dialog={dialog}
          folders={folders}
          leadingActions={[selectAction]}
          onDeleted={navigation.goBack}
          onChange={setDialog}
        />
      )}
    </TopBar>
  );
}

/** The games of the file `params.fileId`. */
export default function FileGamesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fileId } = route.params;
  const treeQuery = useFileTree();
  const selection = useSelection();
  const [filterText, setFilterText] = useState('');
  const [sort, setSort] = useState(GAME_SORTS[0]);
  const games = useFileGames({ fileId, sort, filterText });
  // Delete must not reach games that the new filter hides.
  const changeFilter = useLatestCallback((text) => {
    if (selection.isActive && text !== filterText) selection.selectIds([]);
    setFilterText(text);
  });
  const { folders, files } = treeQuery.data ?? {};
  const file = files?.find(({ id }) => id === fileId);
  const frameProps = {
    folders,
    onSelectFolder: (folderId) => navigation.popTo('Files', { folderId }),
  };

  if (file === undefined) {
    const emptyState = (
      <StatusMessage icon="file-remove-outline" title={t('files.missingFileTitle')} />
    );
    return (
      <FilesFrame
        {...frameProps}
        header={<TopBar title={t('tabs.names.files')} onBack={navigation.goBack} />}
      >
        <LibraryList query={treeQuery} data={[]} emptyState={emptyState} />
      </FilesFrame>
    );
  }

  const header = selection.isActive ? (
    <GameSelectionBar selection={selection} file={file} listAllIds={games.listAllIds} />
  ) : (
    <FileHeader file={file} folders={folders} selection={selection} navigation={navigation} />
  );
  const controls = (
    <View style={styles.controls}>
      <FilterField onSettled={changeFilter} />
      <SortButton sorts={GAME_SORTS} value={sort} onChange={setSort} />
    </View>
  );
  return (
    <FilesFrame {...frameProps} header={header} folderId={file.folderId}>
      <GameList file={file} games={games} selection={selection} controls={controls} />
    </FilesFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingVertical: SPACING.small,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.tight,
  },
  filter: { flex: 1 },
});
