import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../hooks/useLibrary.js';
import AddButton from './AddButton.js';
import NameDialog from './NameDialog.js';

/** Adds a file or a folder to `folderId`. */
export default function FolderAddButton({ folderId, importAction }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const [namingProps, setNamingProps] = useState(null);
  const createNamingAction = (icon, title, onSubmit) => ({
    icon,
    label: title,
    onPress: () => setNamingProps({ title, onSubmit }),
  });
  const actions = [
    createNamingAction('file-plus-outline', t('files.newFile'), (name) =>
      library.createFile({ name, folderId }),
    ),
    createNamingAction('folder-plus-outline', t('files.newFolder'), (name) =>
      library.createFolder({ name, parentId: folderId }),
    ),
    importAction,
  ];
  return (
    <>
      <AddButton actions={actions} />
      {namingProps && <NameDialog {...namingProps} onClose={() => setNamingProps(null)} />}
    </>
  );
}
