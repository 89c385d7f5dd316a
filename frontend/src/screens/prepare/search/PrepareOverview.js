import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card.js';
import IconTile from '../../../components/IconTile.js';
import ListRow from '../../../components/ListRow.js';
import ScrollContent from '../../../components/ScrollContent.js';
import Section from '../../../components/Section.js';
import StatusMessage from '../../../components/StatusMessage.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import { useFollowedPlayers } from '../../../hooks/useFollowedPlayers.js';
import { useGetSavedPreparationQuery } from '../../../store/playersApi.js';
import { describePack } from '../packs/packStatus.js';
import PlayerRow from '../PlayerRow.js';

const MAX_RECENT_OPPONENTS = 5;

function PackSection({ packs, dossiers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('packs.title')}>
      <Card isFlush>
        {packs.map((pack) => (
          <ListRow
            key={pack.id}
            leading={<IconTile icon="briefcase-outline" />}
            label={pack.name}
            detail={describePack(t, pack, dossiers)}
            hasChevron
            onPress={() => navigation.navigate('Pack', { packId: pack.id })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="plus" />}
          label={t('packs.create')}
          detail={packs.length === 0 && t('packs.createHint')}
          onPress={() => navigation.navigate('NewPack')}
        />
      </Card>
    </Section>
  );
}

function PlayerSection({ title, players, routeName }) {
  const navigation = useNavigation();
  if (players.length === 0) return null;
  return (
    <Section title={title}>
      <Card isFlush role="group" aria-label={title}>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            onPress={() =>
              navigation.navigate(routeName, { playerId: player.id, name: player.name })
            }
          />
        ))}
      </Card>
    </Section>
  );
}

/** What the Prepare tab shows until the user searches. */
export default function PrepareOverview() {
  const { t } = useTranslation();
  const savedQuery = useGetSavedPreparationQuery();
  const { players: followedPlayers } = useFollowedPlayers();

  function renderSections({ packs, dossiers }) {
    const recentPlayers = dossiers
      .filter(({ openedAt }) => openedAt)
      .slice(0, MAX_RECENT_OPPONENTS)
      .map(({ player }) => player);
    return (
      <ScrollContent>
        <PackSection packs={packs} dossiers={dossiers} />
        <PlayerSection title={t('players.recent')} players={recentPlayers} routeName="Dossier" />
        <PlayerSection
          title={t('players.following')}
          players={followedPlayers}
          routeName="PlayerProfile"
        />
        {recentPlayers.length + followedPlayers.length === 0 && (
          <StatusMessage
            icon="account-search-outline"
            title={t('players.welcome.title')}
            message={t('players.welcome.message')}
          />
        )}
      </ScrollContent>
    );
  }

  return <QueryBoundary query={savedQuery}>{renderSections}</QueryBoundary>;
}
