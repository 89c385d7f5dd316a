import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import TopBar from '../../components/TopBar.js';
import { useFileTree } from '../../hooks/useFileTree.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { getFolderPath } from '../../utils/folderTree.js';
import { ADD_BUTTON_CLEARANCE } from './AddButton.js';
import EmptyFolderMessage from './EmptyFolderMessage.js';
import EntryDialog from './EntryDialog.js';
import EntryRow from './EntryRow.js';
import EntrySelectionBar from './EntrySelectionBar.js';
import FilesFrame from './FilesFrame.js';
import FolderAddButton from './FolderAddButton.js';
import { ENTRY_SORTS, listFolderEntries } from './folderEntries.js';
import FolderHeader from './FolderHeader.js';
import LibraryList from './LibraryList.js';
import SortButton from './SortButton.js';
import { useSelection } from './useSelection.js';

const EMPTY_TREE = { folders: [], files: [] };

/** The folders and files in `params.folderId`, or at the top level. */
export default function FilesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useFileTree();
  const selection = useSelection();
  const [sort, setSort] = useState(ENTRY_SORTS[0]);
  const [dialog, setDialog] = useState(null);

  const tree = query.data ?? EMPTY_TREE;
  // A folder that was deleted, or is another account's, has an empty path.
  const path = getFolderPath(tree.folders, route.params?.folderId);
  const folder = path.at(-1);
  const folderId = folder?.id ?? null;
  const entries = useMemo(() => listFolderEntries(tree, folderId, sort), [tree, folderId, sort]);

  function openFolder(id) {
    selection.end();
    navigation.setParams({ folderId: id });
  }

  function openEntry({ kind, id }) {
    if (kind === 'folder') openFolder(id);
    else navigation.navigate('FileGames', { fileId: id });
  }

  const openParent = folder && (() => openFolder(folder.parentId));
  useHardwareBack(Boolean(folder) && !selection.isActive, () => openParent());

  const importAction = {
    icon: 'tray-arrow-down',
    label: t('import.title'),
    onPress: () => navigation.navigate('Import', { folderId }),
  };
  const header = selection.isActive ? (
    <EntrySelectionBar
      selection={selection}
      entries={entries}
      folders={tree.folders}
      folder={folder}
    />
  ) : (
    <TopBar title={folder?.name ?? t('tabs.names.files')} onBack={openParent}>
      <SortButton sorts={ENTRY_SORTS} value={sort} onChange={setSort} />
      <IconButton
        icon="folder-search-outline"
        label={t('positionSearch.title')}
        onPress={() => navigation.navigate('PositionEditor', { isSearch: true })}
      />
      <IconButton {...importAction} />
    </TopBar>
  );

  return (
    <FilesFrame
      header={header}
      folders={tree.folders}
      folderId={folderId}
      onSelectFolder={openFolder}
    >
      <LibraryList
        key={folderId}
        query={query}
        data={entries}
        bottomClearance={ADD_BUTTON_CLEARANCE}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            selection={selection}
            onOpen={() => openEntry(item)}
            onOpenMenu={() => setDialog({ entry: item, step: 'menu' })}
          />
        )}
        ListHeaderComponent={<FolderHeader path={path} onSelectFolder={openFolder} />}
        emptyState={<EmptyFolderMessage isTopLevel={!folder} importAction={importAction} />}
      />
      {!selection.isActive && <FolderAddButton folderId={folderId} importAction={importAction} />}
      {dialog && <EntryDialog dialog={dialog} folders={tree.folders} onChange={setDialog} />}
    </FilesFrame>
  );
}
