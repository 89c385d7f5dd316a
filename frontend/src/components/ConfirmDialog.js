import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import Dialog from './Dialog.js';
import Typography from './Typography.js';

/** Asks before an action that cannot be undone, and closes itself after either answer. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'solid'}
        onPress={handleConfirm}
      />
      <Button label={t('common.cancel')} variant="text" onPress={() => onClose()} />
    </>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <Typography color="secondary">{message}</Typography>
    </Dialog>
  );
}
