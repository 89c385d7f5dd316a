import { parseFen } from '@rookscout/core/chess/fen.js';
import { isVariantAmbiguous, validateFen } from '@rookscout/core/chess/fenValidation.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import IconButton from '../../components/IconButton.js';
import TextField from '../../components/TextField.js';
import { useDraftState } from '../../hooks/useDraftState.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useServices } from '../../hooks/useServices.js';
import { unwrapFen } from '../../utils/readPastedText.js';

/** Takes any well-formed FEN: an illegal position can be corrected in the editor. */
export default function FenDialog({ fen, onLoad, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showError = useShowError();
  const [text, setText] = useDraftState('fenText', fen);
  const [rejectedText, setRejectedText] = useState(null);

  function handleLoad() {
    const enteredFen = unwrapFen(text);
    if (parseFen(enteredFen) === null) {
      setRejectedText(text);
      return;
    }
    const { variant } = validateFen(enteredFen);
    // An ambiguous FEN leaves the variant to the editor's switch.
    const position = isVariantAmbiguous(enteredFen)
      ? { fen: enteredFen }
      : { fen: enteredFen, variant };
    if (enteredFen !== fen) onLoad(position);
    onClose();
  }

  return (
    <Dialog
      title={t('editor.enterFen')}
      hasUnsavedInput={text !== fen}
      footer={<Button label={t('editor.loadFen')} onPress={handleLoad} />}
      onClose={onClose}
    >
      <TextField
        label={t('editor.fen')}
        multiline
        isLtr
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={text === rejectedText && t('fenProblems.malformed')}
        onChangeText={setText}
        trailing={
          <IconButton
            icon="content-paste"
            color="accent"
            label={t('analysis.paste.fromClipboard')}
            onPress={() => clipboard.readText().then(setText, showError)}
          />
        }
      />
    </Dialog>
  );
}
