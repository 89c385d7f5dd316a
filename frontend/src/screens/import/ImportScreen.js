import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import TopBar from '../../components/TopBar.js';
import ImportForm from './ImportForm.js';
import ImportReport from './ImportReport.js';

/** Params: a target, `fileId` or `folderId`, and a source, `text` or `inboxFileId`; all optional. */
export default function ImportScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const [report, setReport] = useState(null);
  return (
    <ScreenFrame>
      <TopBar title={t('import.title')} onBack={navigation.goBack} />
      <ScrollContent isForm key={report ? 'report' : 'form'}>
        {report ? (
          <ImportReport
            report={report}
            onImportMore={() => navigation.replace('Import', { fileId: report.file.id })}
          />
        ) : (
          <ImportForm params={params} onImported={setReport} />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
