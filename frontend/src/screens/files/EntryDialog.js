import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { toLibraryItems } from './folderEntries.js';
import MoveDialog from './MoveDialog.js';
import NameDialog from './NameDialog.js';
import { useItemActions } from './useItemActions.js';

function EntryMenu({ entry, leadingActions = [], onChangeStep, onDeleted, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteItems, exportItems } = useItemActions();
  const items = toLibraryItems([entry]);

  function deleteEntry() {
    onDeleted?.();
    deleteItems(items, t('files.deletedName', { name: entry.name }));
  }

  const actions = [
    ...leadingActions,
    { icon: 'pencil-outline', label: t('files.rename'), onPress: () => onChangeStep('rename') },
    { icon: 'folder-move-outline', label: t('files.move'), onPress: () => onChangeStep('move') },
    entry.kind === 'file' &&
      entry.gameCount > 0 && {
        icon: 'chart-areaspline',
        label: t('review.reviewFile'),
        onPress: () =>
          navigation.navigate('FileReview', { fileId: entry.id, fileName: entry.name }),
      },
    entry.gameCount > 0 && {
      icon: 'share-variant-outline',
      label: t('files.export'),
      onPress: () => exportItems(items, entry.name),
    },
    entry.kind === 'file' && {
      icon: 'book-open-page-variant-outline',
      label: t('files.useAsRepertoire'),
      value: entry.repertoireColor ? t(`colors.${entry.repertoireColor}`) : undefined,
      onPress: () => onChangeStep('repertoire'),
    },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: deleteEntry,
    },
  ];
  return <ActionMenu title={entry.name} actions={actions} onClose={onClose} />;
}

function RenameDialog({ entry, onClose }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const updateEntry = entry.kind === 'file' ? library.updateFile : library.updateFolder;
  return (
    <NameDialog
      title={t('files.rename')}
      initialName={entry.name}
      onSubmit={(name) => updateEntry(entry.id, { name })}
      onClose={onClose}
    />
  );
}

function MoveEntryDialog({ entry, folders, onClose }) {
  const sourceFolderId = entry.kind === 'file' ? entry.folderId : entry.parentId;
  return (
    <MoveDialog
      entries={[entry]}
      folders={folders}
      sourceFolderId={sourceFolderId}
      onClose={onClose}
    />
  );
}

function RepertoireMenu({ entry, onClose }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const showError = useShowError();
  const actions = ['white', 'black', null].map((repertoireColor) => ({
    label: t(`files.repertoires.${repertoireColor ?? 'none'}`),
    detail: repertoireColor && t('files.repertoireHint'),
    isSelected: entry.repertoireColor === repertoireColor,
    onPress: () => library.updateFile(entry.id, { repertoireColor }).catch(showError),
  }));
  return <ActionMenu title={t('files.useAsRepertoire')} actions={actions} onClose={onClose} />;
}

const DIALOGS_BY_STEP = {
  menu: EntryMenu,
  rename: RenameDialog,
  move: MoveEntryDialog,
  repertoire: RepertoireMenu,
};

/** The menu of a folder or file, and the dialogs that it leads to. `dialog` is `{ entry, step }`. */
export default function EntryDialog({ dialog: { entry, step }, onChange, ...dialogProps }) {
  const StepDialog = DIALOGS_BY_STEP[step];
  return (
    <StepDialog
      {...dialogProps}
      entry={entry}
      onChangeStep={(nextStep) => onChange({ entry, step: nextStep })}
      onClose={() => onChange(null)}
    />
  );
}
