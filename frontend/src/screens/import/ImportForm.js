import { MAX_NAME_LENGTH } from '@rookscout/core/contracts/library.js';
import { ensureString } from 'ensure-string';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import LibraryGameRow from '../../containers/files/LibraryGameRow.js';
import { useNameForm } from '../../containers/files/useNameForm.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFileTree } from '../../hooks/useFileTree.js';
import { useStorageUsage } from '../../hooks/useStorageUsage.js';
import ImportCounts from './ImportCounts.js';
import ImportTarget from './ImportTarget.js';
import ProblemList from './ProblemList.js';
import ProgressCard from './ProgressCard.js';
import SourcePicker from './SourcePicker.js';
import StorageLimitCard from './StorageLimitCard.js';
import { useImportPreview } from './useImportPreview.js';
import { useImportRun } from './useImportRun.js';
import { useImportSource } from './useImportSource.js';

const PREVIEW_ROW_COUNT = 3;

/** The file that the games go to: an existing one, or a new one named after `sourceName`. */
function useImportTarget({ fileId: initialFileId, folderId = null }, sourceName) {
  const { t } = useTranslation();
  const [fileId, setFileId] = useState(initialFileId);
  const file = useFileTree().data?.files.find(({ id }) => id === fileId);
  const suggestedName =
    sourceName?.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH) || t('import.defaultFileName');
  const { form, fieldProps } = useNameForm(suggestedName);
  return {
    targetProps: { file, nameFieldProps: fieldProps, onChangeFileId: setFileId },
    submitTarget: (onValid) =>
      file ? onValid({ fileId }) : form.handleSubmit(({ name }) => onValid({ name, folderId }))(),
  };
}

function Preview({ preview, targetProps, onImport }) {
  const { t } = useTranslation();
  const { usedBytes, limitBytes } = useStorageUsage();
  const { games, saved, sizeBytes } = preview;
  const isOverLimit = limitBytes !== null && usedBytes + sizeBytes > limitBytes;
  const canImport = saved > 0 && !isOverLimit;
  return (
    <>
      <ImportCounts outcome={preview} savedLabel={t('import.foundCount')} />
      <ProblemList outcome={preview} initialRowCount={PREVIEW_ROW_COUNT} />
      {saved === 0 && <Notice tone="danger" message={t('import.noGames')} />}
      {saved > 0 && isOverLimit && (
        <StorageLimitCard sizeBytes={sizeBytes} usedBytes={usedBytes} limitBytes={limitBytes} />
      )}
      {canImport && (
        <>
          <ImportTarget {...targetProps} />
          <Button label={t('import.submit', { count: saved })} onPress={onImport} />
          <Section title={t('import.firstGames')}>
            <Card isFlush>
              {games.slice(0, PREVIEW_ROW_COUNT).map((summary, index) => (
                <LibraryGameRow key={index} summary={summary} role={undefined} disabled />
              ))}
            </Card>
          </Section>
        </>
      )}
    </>
  );
}

/** From a source to a stored import: calls `onImported(report)`. */
export default function ImportForm({ params, onImported }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const input = useImportSource(params);
  const { kind, name, content, encoding } = input.source;
  const text = useMemo(() => ensureString(content, { encoding }), [content, encoding]);
  const reading = useImportPreview(text);
  const { targetProps, submitTarget } = useImportTarget(params, name);
  const run = useImportRun(onImported);

  if (run.progress !== null) {
    return (
      <ProgressCard
        label={t('import.saving')}
        progress={run.progress}
        onCancel={run.cancelImport}
      />
    );
  }

  const hasSource = kind !== 'typed' || text.trim() !== '';
  const error = input.error ?? reading.error ?? run.error;
  return (
    <>
      <SourcePicker input={input} text={text} />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {hasSource && reading.progress !== undefined && (
        <ProgressCard
          label={t('import.reading')}
          progress={reading.progress}
          onCancel={kind === 'typed' ? undefined : () => input.setText('')}
        />
      )}
      {hasSource && reading.preview && (
        <Preview
          preview={reading.preview}
          targetProps={targetProps}
          onImport={() => submitTarget((target) => run.startImport(reading.preview, target))}
        />
      )}
    </>
  );
}
