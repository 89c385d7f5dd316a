import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Typography from '../../components/Typography.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { SPACING } from '../../theme/metrics.js';
import ImportCounts from './ImportCounts.js';
import ProblemList from './ProblemList.js';

const REPORT_ROW_COUNT = 20;

export default function ImportReport({ report, onImportMore }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openAnalysis = useOpenAnalysis();

  function openFlaggedGame(gameId) {
    const ids = report.flagged.map((problem) => problem.gameId);
    openAnalysis({ sequence: { source: 'library', ids, index: ids.indexOf(gameId) } });
  }

  function openFile() {
    const fileRoute = { screen: 'FileGames', params: { fileId: report.file.id }, initial: false };
    navigate('MainTabs', { screen: 'FilesTab', params: fileRoute }, { pop: true });
  }

  return (
    <>
      <View style={styles.heading}>
        <Icon name="check-circle" size={48} color="accent" />
        <Typography role="heading" variant="heading" align="center">
          {t('import.finished')}
        </Typography>
        {report.flagged.length > 0 && (
          <Typography color="secondary" align="center">
            {t('import.flaggedHint')}
          </Typography>
        )}
      </View>
      <ImportCounts outcome={report} savedLabel={t('import.savedCount')} />
      <Button label={t('import.openFile')} onPress={openFile} />
      <ProblemList
        outcome={report}
        initialRowCount={REPORT_ROW_COUNT}
        onOpenGame={openFlaggedGame}
      />
      <Button variant="text" label={t('import.importMore')} onPress={onImportMore} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.small },
});
