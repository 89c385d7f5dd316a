import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useServices } from '../../hooks/useServices.js';
import FilePickerDialog from './FilePickerDialog.js';

/**
 * Saves the analysis's game and its review as a new game in a file that the user picks, then calls
 * `onSaved({ id, version, game })`.
 */
export default function SaveToFileDialog({ analysis, onSaved, onClose }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const { gameReviews } = useServices();
  const showSnackbar = useSnackbar();

  async function saveGame(file) {
    const { game, libraryGame } = analysis;
    const review = await gameReviews.findReview({ game, libraryGameId: libraryGame?.id });
    const savedGame = await library.createGame({ fileId: file.id, game, review });
    onSaved?.({ ...savedGame, game });
    showSnackbar({ message: t('files.savedTo', { name: file.name }) });
  }

  return <FilePickerDialog title={t('files.saveToFile')} onSelect={saveGame} onClose={onClose} />;
}
