import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useSharePgn } from '../../hooks/useSharePgn.js';

/** Export and deletion of `items`, which is `{ folderIds, fileIds, gameIds }`. */
export function useItemActions() {
  const { t } = useTranslation();
  const library = useLibrary();
  const sharePgn = useSharePgn();
  const showSnackbar = useSnackbar();
  const showError = useShowError();

  function deleteItems(items, message) {
    return library.deleteItems(items).then((deletion) => {
      const undoDeletion = () => library.undoDeletion(deletion).catch(showError);
      showSnackbar({ message, action: { label: t('common.undo'), onPress: undoDeletion } });
    }, showError);
  }

  return { deleteItems, exportItems: (items, name) => sharePgn(name, library.exportPgn(items)) };
}
