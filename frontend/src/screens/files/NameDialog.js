import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog.js';
import NameForm from '../../containers/files/NameForm.js';

/** Asks for a name, and closes when `onSubmit(name)` has resolved. */
export default function NameDialog({ title, initialName, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Dialog title={title} hasUnsavedInput={isDirty} onClose={onClose}>
      <NameForm
        initialName={initialName}
        submitLabel={t('common.save')}
        onDirtyChange={setIsDirty}
        onSubmit={(name) => onSubmit(name).then(onClose)}
      />
    </Dialog>
  );
}
