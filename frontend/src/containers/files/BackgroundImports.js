import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import Meter from '../../components/Meter.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';
import { isImportRunning } from '../../services/import/importJob.js';
import { SPACING } from '../../theme/metrics.js';
import { useImportStatus } from './useImportStatus.js';

function ImportCard({ job, onDismiss }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const getStatus = useImportStatus();
  const state = useObservable(job);
  const { message, icon, tone } = getStatus(state);
  const isRunning = isImportRunning(state);
  return (
    <Card isFlush testID="background-import">
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        label={state.source.name ?? t('import.pastedText')}
        detail={message}
        onPress={() => navigate('Import', { jobId: job.id })}
        action={
          <IconButton
            icon="close"
            color="muted"
            label={isRunning ? t('common.cancel') : t('common.close')}
            onPress={onDismiss}
          />
        }
      />
      {isRunning && (
        <View style={styles.meter}>
          <Meter label={message} fraction={state.progress} />
        </View>
      )}
    </Card>
  );
}

/** A card for each import whose screen was left. It opens the progress, the preview or the report. */
export default function BackgroundImports() {
  const { importJobs } = useServices();
  const library = useLibrary();
  const { entries } = useObservable(importJobs.background);
  return entries
    .filter((entry) => entry.library === library)
    .map(({ job }) => (
      <ImportCard key={job.id} job={job} onDismiss={() => importJobs.dismissJob(job)} />
    ));
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
