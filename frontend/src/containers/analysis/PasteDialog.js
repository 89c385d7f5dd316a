import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import VariantQuestion from '../../components/board/VariantQuestion.js';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import { useSnackbar } from '../../components/Snackbar.js';
import TextField from '../../components/TextField.js';
import { useDraftState } from '../../hooks/useDraftState.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useServices } from '../../hooks/useServices.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { readPastedText } from '../../utils/readPastedText.js';

/** Takes a PGN or a FEN, and opens it as a new analysis. */
export default function PasteDialog({ onClose }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const showSnackbar = useSnackbar();
  const { clipboard } = useServices();
  const getErrorMessage = useErrorMessage();
  const openAnalysis = useOpenAnalysis();
  const [text, setText] = useDraftState('pastedText', '');
  const [errorText, setErrorText] = useState(null);
  const [isAskingVariant, setIsAskingVariant] = useState(false);

  function openText(pastedText, variant) {
    const { game, hasMoreGames, problem, needsVariant } = readPastedText(pastedText, variant);
    if (needsVariant) {
      handleChangeText(pastedText);
      setIsAskingVariant(true);
      return;
    }
    if (problem) {
      setErrorText(t(problem.key, { text: problem.text }));
      return;
    }
    onClose();
    openAnalysis({ game });
    if (hasMoreGames) {
      const action = {
        label: t('analysis.paste.importAll'),
        onPress: () => navigate('Import', { text: pastedText }),
      };
      showSnackbar({ message: t('analysis.paste.firstGameOpened'), action });
    }
  }

  function handleChangeText(nextText) {
    setText(nextText);
    setErrorText(null);
    setIsAskingVariant(false);
  }

  const openClipboard = useSingleFlight(() =>
    clipboard.readText().then(openText, (error) => setErrorText(getErrorMessage(error))),
  );

  const footer =
    text === '' ? (
      <Button
        icon="content-paste"
        label={t('analysis.paste.fromClipboard')}
        onPress={openClipboard}
      />
    ) : (
      <Button label={t('analysis.paste.open')} onPress={() => openText(text)} />
    );
  return (
    <Dialog
      title={t('analysis.paste.title')}
      hasUnsavedInput={text !== ''}
      footer={!isAskingVariant && footer}
      onClose={onClose}
    >
      {isAskingVariant && <VariantQuestion onSelect={(variant) => openText(text, variant)} />}
      <TextField
        label={t('analysis.paste.label')}
        placeholder="1. e4 e5 2. Nf3"
        multiline
        isLtr
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={errorText}
        onChangeText={handleChangeText}
      />
    </Dialog>
  );
}
