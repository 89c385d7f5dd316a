import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import Dialog from '../../../components/Dialog.js';
import Icon from '../../../components/Icon.js';
import ListRow from '../../../components/ListRow.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import StatusMessage from '../../../components/StatusMessage.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import { useLibrary } from '../../../hooks/useLibrary.js';
import { useLibraryQuery } from '../../../hooks/useLibraryQuery.js';
import { joinDetails } from '../../../utils/joinDetails.js';

const listFiles = (library) => library.listFiles();

/** Marks files as the user's repertoire for `color`. */
export default function RepertoireDialog({ color, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const showError = useShowError();
  const { data: files } = useLibraryQuery(listFiles);

  function openImport() {
    onClose();
    navigation.navigate('Import');
  }

  function renderFile({ id, name, gameCount, repertoireColor }) {
    const isChecked = repertoireColor === color;
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color="accent" />
        }
        label={name}
        detail={joinDetails(
          t('common.gameCount', { count: gameCount }),
          repertoireColor && t(`files.repertoires.${repertoireColor}`),
        )}
        onPress={() =>
          library.updateFile(id, { repertoireColor: isChecked ? null : color }).catch(showError)
        }
      />
    );
  }

  return (
    <Dialog
      title={t(`files.repertoires.${color}`)}
      isFlush
      footer={files?.length > 0 && <Button label={t('common.done')} onPress={() => onClose()} />}
      onClose={onClose}
    >
      {files ? files.map(renderFile) : <SkeletonRows rowCount={2} />}
      {files?.length === 0 && (
        <StatusMessage
          isCompact
          icon="book-open-variant"
          title={t('repertoire.noFiles')}
          message={t('repertoire.noFilesHint')}
          action={{ label: t('players.noGames.import'), onPress: openImport }}
        />
      )}
    </Dialog>
  );
}
