import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice.js';
import AdoptionCard from '../../containers/files/AdoptionCard.js';
import BackgroundImports from '../../containers/files/BackgroundImports.js';
import { useSync } from '../../hooks/useSync.js';
import { useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import Breadcrumbs from './Breadcrumbs.js';
import StorageCard from './StorageCard.js';

/** What precedes a folder's rows: storage, whatever sync needs from the user, and breadcrumbs. */
export default function FolderHeader({ path, onSelectFolder }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isWide } = useWindowLayout();
  const { conflictCount, refusedCount } = useSync();
  const reviewAction = { label: t('sync.review'), onPress: () => navigate('SyncIssues') };
  return (
    <>
      <View style={styles.cards}>
        {!isWide && <StorageCard />}
        <AdoptionCard />
        <BackgroundImports />
        {conflictCount > 0 && (
          <Notice
            tone="warning"
            icon="source-merge"
            message={t('sync.conflictCount', { total: conflictCount })}
            action={reviewAction}
          />
        )}
        {refusedCount > 0 && (
          <Notice
            tone="danger"
            message={t('sync.refusedCount', { total: refusedCount })}
            action={reviewAction}
          />
        )}
      </View>
      {path.length > 0 && !isWide && <Breadcrumbs path={path} onSelectFolder={onSelectFolder} />}
    </>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tight,
  },
});
