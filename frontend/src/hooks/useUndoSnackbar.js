import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../components/Snackbar.js';
import { revertAnalysisEdit } from '../store/revertAnalysisEdit.js';
import { useShowError } from './useErrorMessage.js';

/** Returns `showUndoSnackbar(message, { previousGame, editedGame })` for edits of an analysis. */
export function useUndoSnackbar(analysisId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const showError = useShowError();
  return (message, edit) => {
    const onPress = () => dispatch(revertAnalysisEdit(analysisId, edit)).catch(showError);
    showSnackbar({ message, action: { label: t('common.undo'), onPress } });
  };
}
