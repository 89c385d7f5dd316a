import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar.js';
import FilePickerDialog from '../../containers/files/FilePickerDialog.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import SelectionBar from './SelectionBar.js';
import { useItemActions } from './useItemActions.js';

/** The header for a selection among the games of `file`. */
export default function GameSelectionBar({ selection, file, listAllIds }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const { deleteItems, exportItems } = useItemActions();
  const [isMoving, setIsMoving] = useState(false);

  // In the order of the list, and not that of the taps.
  const listSelectedIds = async () => (await listAllIds()).filter(selection.hasId);
  const exportSelection = () =>
    listSelectedIds().then((gameIds) => exportItems({ gameIds }, file.name), showError);

  async function moveSelection(targetFile) {
    await library.moveGames(await listSelectedIds(), targetFile.id);
    selection.end();
    showSnackbar({ message: t('files.movedTo', { name: targetFile.name }) });
  }

  function deleteSelection() {
    selection.end();
    deleteItems(
      { gameIds: selection.listIds() },
      t('files.deletedCount', { total: selection.count }),
    );
  }

  return (
    <>
      <SelectionBar
        selection={selection}
        onSelectAll={() => listAllIds().then(selection.selectIds, showError)}
        onMove={() => setIsMoving(true)}
        onExport={exportSelection}
        onDelete={deleteSelection}
      />
      {isMoving && (
        <FilePickerDialog
          title={t('files.moveToFile')}
          excludedFileId={file.id}
          onSelect={moveSelection}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
