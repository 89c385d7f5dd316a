import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import Typography from '../../components/Typography.js';
import LibraryGameRow from '../../containers/files/LibraryGameRow.js';
import { useMergeConflict } from '../../containers/files/useMergeConflict.js';
import { useErrorMessage, useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { useSync } from '../../hooks/useSync.js';
import { useFormatters } from '../../i18n/formatters.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics.js';
import LibraryList from './LibraryList.js';

async function loadIssues(library) {
  const [conflicts, refusedEdits] = await Promise.all([
    library.listConflicts(),
    library.listRefusedEdits(),
  ]);
  return [
    ...conflicts.map((conflict) => ({ id: `conflict-${conflict.id}`, conflict })),
    ...refusedEdits.map((refusedEdit) => ({ id: `refusal-${refusedEdit.id}`, refusedEdit })),
  ];
}

function ConflictCard({ conflict, onDiscard }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const library = useLibrary();
  const showError = useShowError();
  const openAnalysis = useOpenAnalysis();
  const mergeConflict = useMergeConflict();
  const viewVersion = useSingleFlight(() =>
    library
      .getGame(conflict.id)
      .then(({ game }) => openAnalysis({ game }))
      .catch(showError),
  );
  return (
    <Card isFlush style={styles.card}>
      <LibraryGameRow
        summary={conflict}
        detail={t('sync.versionOf', { date: formatDateTime(conflict.updatedAt) })}
        onPress={viewVersion}
      />
      <View style={styles.resolution}>
        <Typography color="secondary">
          {conflict.isGameDeleted ? t('sync.deletedExplanation') : t('sync.conflictExplanation')}
        </Typography>
        <View style={styles.actions}>
          <Button
            isCompact
            variant="tonal"
            icon={conflict.isGameDeleted ? 'restore' : 'source-merge'}
            label={conflict.isGameDeleted ? t('sync.restore') : t('sync.merge')}
            onPress={() => mergeConflict(conflict)}
          />
          <Button variant="text" label={t('sync.discard')} onPress={onDiscard} />
        </View>
      </View>
    </Card>
  );
}

/** Versions that lost a conflict, and edits that the server refused. */
export default function SyncIssuesScreen({ navigation }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const showError = useShowError();
  const getErrorMessage = useErrorMessage();
  const { refusedCount, status, syncNow } = useSync();
  const query = useLibraryQuery(loadIssues);
  const [conflictIdToDiscard, setConflictIdToDiscard] = useState(null);

  function formatRefusedEdit({ type, name, gameCount }) {
    if (type !== 'import') return name || t('analysis.title');
    return t('sync.refusedImport', { name, games: t('common.gameCount', { count: gameCount }) });
  }

  function renderIssue({ item: { conflict, refusedEdit } }) {
    if (conflict) {
      return (
        <ConflictCard conflict={conflict} onDiscard={() => setConflictIdToDiscard(conflict.id)} />
      );
    }
    return (
      <ListRow
        leading={<IconTile icon="cloud-alert-outline" tone="danger" />}
        label={formatRefusedEdit(refusedEdit)}
        detail={getErrorMessage({ code: refusedEdit.reason })}
      />
    );
  }

  const refusalNotice = (
    <Notice
      tone="warning"
      message={t('sync.refusedExplanation')}
      action={{ label: t('common.retry'), isBusy: status === 'syncing', onPress: syncNow }}
      style={styles.card}
    />
  );
  return (
    <ScreenFrame>
      <TopBar title={t('sync.issuesTitle')} onBack={navigation.goBack} />
      <View style={styles.column}>
        <LibraryList
          query={query}
          data={query.data}
          renderItem={renderIssue}
          ListHeaderComponent={refusedCount > 0 ? refusalNotice : null}
          emptyState={
            <StatusMessage
              icon="cloud-check-outline"
              title={t('sync.noIssuesTitle')}
              action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
            />
          }
        />
      </View>
      {conflictIdToDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discard')}
          onConfirm={() => library.discardConflict(conflictIdToDiscard).catch(showError)}
          onClose={() => setConflictIdToDiscard(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  card: { marginHorizontal: SPACING.gutter, marginTop: SPACING.gap },
  resolution: { gap: SPACING.gap, padding: SPACING.gutter },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
