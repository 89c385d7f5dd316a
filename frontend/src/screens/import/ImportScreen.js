import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import TopBar from '../../components/TopBar.js';
import LeaveGuard from '../../containers/LeaveGuard.js';
import { useDraftState } from '../../hooks/useDraftState.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';
import ImportForm from './ImportForm.js';
import ImportReport from './ImportReport.js';

const selectHasTypedText = ({ phase, source }) =>
  source.kind === 'typed' && ['reading', 'ready'].includes(phase);

function useImportJob(params) {
  const { importJobs } = useServices();
  const [job] = useDraftState(
    'job',
    () => importJobs.findJob(params.jobId) ?? importJobs.createJob(params),
  );
  useEffect(() => {
    importJobs.moveToForeground(job);
    return () => importJobs.releaseJob(job);
  }, [importJobs, job]);
  return job;
}

/** Params, all optional: the `jobId` of a started import, or `text` and a `fileId` or `folderId`. */
export default function ImportScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const job = useImportJob(params);
  const report = useObservable(job, (state) => state.report);
  const hasTypedText = useObservable(job, selectHasTypedText);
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
          <ImportForm job={job} />
        )}
      </ScrollContent>
      {hasTypedText && <LeaveGuard />}
    </ScreenFrame>
  );
}
