import { useNavigation } from '@react-navigation/native';
import { createLocalSearch } from '@rookscout/core/players/nameRanking.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Meter from '../../../components/Meter.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import SearchField from '../../../components/SearchField.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import StatusMessage from '../../../components/StatusMessage.js';
import TopBar from '../../../components/TopBar.js';
import Typography from '../../../components/Typography.js';
import OfflineBanner from '../../../containers/OfflineBanner.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import QueryError from '../../../containers/QueryError.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import { useDeletePackMutation, useGetSavedPreparationQuery } from '../../../store/playersApi.js';
import { SPACING } from '../../../theme/metrics.js';
import PageList from '../../../components/PageList.js';
import PlayerRow from '../PlayerRow.js';
import { describePack, listUnsavedPlayers } from './packStatus.js';
import QuotaCost from './QuotaCost.js';
import { usePackDownload } from './usePackDownload.js';

const MIN_PLAYERS_FOR_SEARCH = 8;

function DownloadCard({ pack, dossiers, startsDownload }) {
  const { t } = useTranslation();
  const unsavedPlayers = listUnsavedPlayers(pack.players, dossiers);
  const isComplete = unsavedPlayers.length === 0;
  const status = describePack(t, pack, dossiers);
  const { duePlayers, downloadDue, canDownload, isLoading, error, handleRetry } = usePackDownload(
    pack,
    dossiers,
    startsDownload,
  );

  return (
    <>
      <Card>
        <View style={styles.status}>
          <Icon
            name={isComplete ? 'check-circle' : 'progress-download'}
            color={isComplete ? 'accent' : 'warning'}
          />
          <Typography role="status" weight={600} style={styles.statusText}>
            {status}
          </Typography>
        </View>
        {!isComplete && (
          <Meter label={status} fraction={1 - unsavedPlayers.length / pack.players.length} />
        )}
        {canDownload && !error && (
          <>
            <Button
              variant={isComplete ? 'tonal' : 'solid'}
              isCompact
              icon={isComplete ? 'refresh' : 'download'}
              label={isComplete ? t('packs.update') : t('packs.downloadRest')}
              isBusy={isLoading}
              onPress={downloadDue}
            />
            {!isLoading && <QuotaCost players={duePlayers} isUpdate={isComplete} />}
          </>
        )}
      </Card>
      {error && (
        <View style={styles.error}>
          <QueryError isCompact error={error} onRetry={handleRetry} />
        </View>
      )}
    </>
  );
}

function PackContent({ pack, dossiers, startsDownload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, setName] = useState('');
  const findPlayers = useMemo(() => createLocalSearch(pack.players), [pack.players]);
  const unsavedPlayers = new Set(listUnsavedPlayers(pack.players, dossiers));

  const header = (
    <View style={styles.header}>
      <DownloadCard pack={pack} dossiers={dossiers} startsDownload={startsDownload} />
      {pack.players.length >= MIN_PLAYERS_FOR_SEARCH && (
        <SearchField label={t('packs.findPlayer')} value={name} onChangeText={setName} />
      )}
    </View>
  );
  return (
    <PageList
      data={name.trim() ? findPlayers(name) : pack.players}
      keyExtractor={(player) => player.id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StatusMessage
          isCompact
          icon="account-question-outline"
          title={t('players.search.noResults')}
        />
      }
      renderItem={({ item: player }) => (
        <PlayerRow
          player={player}
          badge={
            unsavedPlayers.has(player) && (
              <Badge tone="neutral" label={t('packs.notSaved')} style={styles.badge} />
            )
          }
          onPress={() => navigation.navigate('Dossier', { playerId: player.id, name: player.name })}
        />
      )}
    />
  );
}

export default function PackScreen({ navigation, route }) {
  const { packId, startsDownload } = route.params;
  const { t } = useTranslation();
  const showError = useShowError();
  const savedQuery = useGetSavedPreparationQuery();
  const [deletePack] = useDeletePackMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const pack = savedQuery.data?.packs.find(({ id }) => id === packId);

  return (
    <ScreenFrame>
      <TopBar title={pack?.name ?? t('packs.title')} onBack={navigation.goBack}>
        <IconButton
          icon="delete-outline"
          label={t('packs.delete.title')}
          onPress={() => setIsConfirming(true)}
        />
      </TopBar>
      <OfflineBanner />
      <QueryBoundary query={savedQuery}>
        {({ dossiers }) =>
          pack ? (
            <PackContent pack={pack} dossiers={dossiers} startsDownload={startsDownload} />
          ) : (
            <SkeletonRows />
          )
        }
      </QueryBoundary>
      {isConfirming && (
        <ConfirmDialog
          title={t('packs.delete.title')}
          message={t('packs.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() =>
            deletePack(packId)
              .unwrap()
              .then(() => navigation.goBack(), showError)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, padding: SPACING.gutter, paddingBottom: SPACING.small },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  // QueryError has gutters of its own.
  error: { margin: -SPACING.gutter },
  statusText: { flex: 1 },
  badge: { marginTop: 2 },
});
