import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import FilePickerDialog from './FilePickerDialog.js';

/** Saves `game` as a new game in a file that the user picks, then calls `onSaved({ id, version })`. */
export default function SaveToFileDialog({ game, review, onSaved, onClose }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const showSnackbar = useSnackbar();

  async function saveGame(file) {
    const savedGame = await library.createGame({ fileId: file.id, game, review });
    onSaved?.(savedGame);
    showSnackbar({ message: t('files.savedTo', { name: file.name }) });
  }

  return <FilePickerDialog title={t('files.saveToFile')} onSelect={saveGame} onClose={onClose} />;
}
