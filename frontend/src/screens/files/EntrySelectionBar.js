import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toLibraryItems } from './folderEntries.js';
import MoveDialog from './MoveDialog.js';
import SelectionBar from './SelectionBar.js';
import { useItemActions } from './useItemActions.js';

/** The header for a selection among `entries`, the contents of `folder` (undefined at the top). */
export default function EntrySelectionBar({ selection, entries, folders, folder }) {
  const { t } = useTranslation();
  const { deleteItems, exportItems } = useItemActions();
  const [isMoving, setIsMoving] = useState(false);
  const selectedEntries = entries.filter(({ id }) => selection.hasId(id));
  const items = toLibraryItems(selectedEntries);
  const exportName = (selectedEntries.length === 1 ? selectedEntries[0] : folder)?.name;

  function deleteSelection() {
    selection.end();
    deleteItems(items, t('files.deletedCount', { total: selectedEntries.length }));
  }

  return (
    <>
      <SelectionBar
        selection={selection}
        onSelectAll={() => selection.selectIds(entries.map(({ id }) => id))}
        onMove={() => setIsMoving(true)}
        onExport={() => exportItems(items, exportName ?? t('tabs.names.files'))}
        onDelete={deleteSelection}
      />
      {isMoving && (
        <MoveDialog
          entries={selectedEntries}
          folders={folders}
          sourceFolderId={folder?.id ?? null}
          onMoved={selection.end}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
