import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import FormField from '../../components/FormField.js';
import ListRow from '../../components/ListRow.js';
import FilePickerDialog from '../../containers/files/FilePickerDialog.js';

/** Shows and changes the file that the games go to. Without a `file`, asks for a new one's name. */
export default function ImportTarget({ file, nameFieldProps, onChangeFileId }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  function selectNewFile() {
    setIsPicking(false);
    onChangeFileId(undefined);
  }

  return (
    <>
      <Card isFlush>
        <ListRow
          icon={file ? 'file-document-outline' : 'file-plus-outline'}
          label={t('import.target')}
          value={file?.name ?? t('files.newFile')}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {!file && <FormField {...nameFieldProps} label={t('import.fileName')} />}
      {isPicking && (
        <FilePickerDialog
          title={t('import.target')}
          onSelect={({ id }) => onChangeFileId(id)}
          onRequestNewFile={selectNewFile}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
