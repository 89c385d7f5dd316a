import { parseFen } from '@rookscout/core/chess/fen.js';
import { isVariantAmbiguous, validateFen } from '@rookscout/core/chess/fenValidation.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import VariantQuestion from '../../components/board/VariantQuestion.js';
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
  const [ambiguousText, setAmbiguousText] = useState(null);
  const enteredFen = unwrapFen(text);
  const isAskingVariant = text === ambiguousText;

  function loadAs(variant) {
    onLoad({ fen: enteredFen, variant });
    onClose();
  }

  function handleLoad() {
    if (enteredFen === fen) onClose();
    else if (parseFen(enteredFen) === null) setRejectedText(text);
    else if (isVariantAmbiguous(enteredFen)) setAmbiguousText(text);
    else loadAs(validateFen(enteredFen).variant);
  }

  return (
    <Dialog
      title={t('editor.enterFen')}
      hasUnsavedInput={text !== fen}
      footer={!isAskingVariant && <Button label={t('editor.loadFen')} onPress={handleLoad} />}
      onClose={onClose}
    >
      {isAskingVariant && <VariantQuestion onSelect={loadAs} />}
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
