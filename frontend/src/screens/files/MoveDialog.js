import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { toLibraryItems } from './folderEntries.js';
import FolderTree from './FolderTree.js';

/** Moves `entries`, which are in `sourceFolderId`, to a folder that the user picks. */
export default function MoveDialog({ entries, folders, sourceFolderId, onMoved, onClose }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const showError = useShowError();
  const [targetId, setTargetId] = useState(sourceFolderId);
  const { folderIds, fileIds } = toLibraryItems(entries);

  function moveEntries() {
    onClose();
    Promise.all([
      ...folderIds.map((id) => library.updateFolder(id, { parentId: targetId })),
      ...fileIds.map((id) => library.updateFile(id, { folderId: targetId })),
    ]).then(onMoved, showError);
  }

  const footer = (
    <Button
      label={t('files.moveHere')}
      disabled={targetId === sourceFolderId}
      onPress={moveEntries}
    />
  );
  return (
    <Dialog title={t('files.moveToFolder')} footer={footer} onClose={onClose}>
      <FolderTree
        // Leaving a folder out also leaves out what is in it, so it cannot be moved into itself.
        folders={folders.filter(({ id }) => !folderIds.includes(id))}
        currentFolderId={targetId}
        onSelectFolder={setTargetId}
      />
    </Dialog>
  );
}
