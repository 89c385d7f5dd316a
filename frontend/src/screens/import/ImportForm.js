import { MAX_NAME_LENGTH } from '@rookscout/core/contracts/library.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import LibraryGameRow from '../../containers/files/LibraryGameRow.js';
import { useNameForm } from '../../containers/files/useNameForm.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFileTree } from '../../hooks/useFileTree.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStorageUsage } from '../../hooks/useStorageUsage.js';
import ImportCounts from './ImportCounts.js';
import ImportTarget from './ImportTarget.js';
import ProblemList from './ProblemList.js';
import ProgressCard from './ProgressCard.js';
import SourcePicker from './SourcePicker.js';
import StorageLimitCard from './StorageLimitCard.js';

const PREVIEW_ROW_COUNT = 3;

function findUnusedName(baseName, files) {
  const usedNames = new Set(files.map(({ name }) => name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number++) name = `${baseName} ${number}`;
  return name;
}

/** The file that the games go to: an existing one, or a new one named after `sourceName`. */
function useImportTarget(
  { fileId: initialFileId, folderId: initialFolderId, name: initialName },
  sourceName,
) {
  const { t } = useTranslation();
  const [fileId, setFileId] = useState(initialFileId);
  const files = useFileTree().data?.files ?? [];
  const file = files.find(({ id }) => id === fileId);
  // A new file goes beside the one that the import started from.
  const folderId =
    initialFolderId ?? files.find(({ id }) => id === initialFileId)?.folderId ?? null;
  const suggestedName =
    sourceName?.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH) ||
    findUnusedName(t('import.defaultFileName'), files);
  const { form, fieldProps } = useNameForm(initialName ?? suggestedName);
  return {
    targetProps: { file, nameFieldProps: fieldProps, onChangeFileId: setFileId },
    submitTarget: (onValid) =>
      file
        ? onValid({ fileId, folderId })
        : form.handleSubmit(({ name }) => onValid({ name, folderId }))(),
  };
}

/** `refusal` holds the figures of a storage_exceeded error, which count other devices' imports. */
function Preview({ preview, refusal, targetProps, onImport }) {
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
      {refusal && !isOverLimit && (
        <StorageLimitCard
          sizeBytes={sizeBytes}
          usedBytes={refusal.requiredBytes - sizeBytes}
          limitBytes={refusal.limitBytes}
        />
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

/** An import job up to its report: the source, the preview, and the progress of both. */
export default function ImportForm({ job }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { phase, source, progress, preview, error, submittedTarget } = useObservable(job);
  const { targetProps, submitTarget } = useImportTarget(
    submittedTarget ?? job.initialTarget,
    source.name,
  );
  const refusal = error?.code === 'storage_exceeded' && error.details;
  const progressProps = { progress, hint: t('import.backgroundHint'), onCancel: job.cancelPhase };

  if (phase === 'saving') return <ProgressCard label={t('import.saving')} {...progressProps} />;
  return (
    <>
      <SourcePicker job={job} source={source} />
      {error && !refusal && <Notice tone="danger" message={getErrorMessage(error)} />}
      {phase === 'reading' && (
        <ProgressCard
          label={t('import.reading')}
          {...(source.kind === 'typed' ? { progress } : progressProps)}
        />
      )}
      {preview && (
        <Preview
          preview={preview}
          refusal={refusal}
          targetProps={targetProps}
          onImport={() => submitTarget(job.savePreview)}
        />
      )}
    </>
  );
}
