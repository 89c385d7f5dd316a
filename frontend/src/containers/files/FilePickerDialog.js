import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Dialog from '../../components/Dialog.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import SearchField from '../../components/SearchField.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFileTree } from '../../hooks/useFileTree.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { SPACING } from '../../theme/metrics.js';
import { getFolderPath } from '../../utils/folderTree.js';
import { joinDetails } from '../../utils/joinDetails.js';
import NameForm from './NameForm.js';

const MIN_SEARCHABLE_FILE_COUNT = 8;
const MAX_LISTED_FILE_COUNT = 40;

function FileChoices({ folders, files, disabled, onSelectFile }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listedFiles = files
    .filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()))
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .slice(0, MAX_LISTED_FILE_COUNT);

  function describeFile({ folderId, gameCount }) {
    const path = getFolderPath(folders, folderId)
      .map(({ name }) => name)
      .join(' / ');
    return joinDetails(path, t('common.gameCount', { count: gameCount }));
  }

  return (
    <>
      {files.length >= MIN_SEARCHABLE_FILE_COUNT && (
        <SearchField
          label={t('files.findFile')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.inset}
        />
      )}
      {listedFiles.map((file) => (
        <ListRow
          key={file.id}
          icon="file-document-outline"
          label={file.name}
          detail={describeFile(file)}
          disabled={disabled}
          onPress={() => onSelectFile(file)}
        />
      ))}
    </>
  );
}

/**
 * Picks a file, most recently changed first, or creates one. It closes when `onSelect(file)` has
 * resolved. With `onRequestNewFile`, the caller creates the new file itself.
 */
export default function FilePickerDialog({
  title,
  excludedFileId,
  onSelect,
  onRequestNewFile,
  onClose,
}) {
  const { t } = useTranslation();
  const library = useLibrary();
  const getErrorMessage = useErrorMessage();
  const { data: tree, error: loadError } = useFileTree();
  const [isNaming, setIsNaming] = useState(false);
  const [isNameDirty, setIsNameDirty] = useState(false);
  const [submission, setSubmission] = useState({ isPending: false });
  const error = submission.error ?? loadError;

  async function selectFile(file) {
    setSubmission({ isPending: true });
    try {
      await onSelect(file);
      onClose();
    } catch (selectionError) {
      setIsNaming(false);
      setSubmission({ isPending: false, error: selectionError });
    }
  }

  async function createFile(name) {
    const { id } = await library.createFile({ name, folderId: null });
    await selectFile({ id, name });
  }

  if (isNaming) {
    return (
      <Dialog title={t('files.newFile')} hasUnsavedInput={isNameDirty} onClose={onClose}>
        <NameForm
          submitLabel={t('common.save')}
          onSubmit={createFile}
          onDirtyChange={setIsNameDirty}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} isFlush onClose={onClose}>
      {error && <Notice tone="danger" message={getErrorMessage(error)} style={styles.inset} />}
      <ListRow
        icon="plus"
        label={t('files.newFile')}
        onPress={onRequestNewFile ?? (() => setIsNaming(true))}
      />
      {!tree && !error && <SkeletonRows rowCount={2} />}
      {tree && (
        <FileChoices
          folders={tree.folders}
          files={tree.files.filter(({ id }) => id !== excludedFileId)}
          disabled={submission.isPending}
          onSelectFile={selectFile}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.gutter },
});
