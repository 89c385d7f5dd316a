import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import TopBar from '../../components/TopBar.js';
import TwoColumns from '../../components/TwoColumns.js';
import FollowButton from '../../containers/FollowButton.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import SignInGate from '../../containers/SignInGate.js';
import { useLiveBroadcast } from '../../hooks/useLiveBroadcast.js';
import { useGetBroadcastPlayerQuery, useGetStandingsQuery } from '../../store/broadcastsApi.js';
import PlayerGameRow from './PlayerGameRow.js';
import PlayerSummary from './PlayerSummary.js';
import { useTieBreakFormatter } from './useTieBreakFormatter.js';

function EventGames({ games, broadcastId, rounds = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGame = ({ roundId, gameId, color }) =>
    navigation.navigate('LiveGame', { broadcastId, roundId, gameId, orientation: color });
  return (
    <Section
      title={t('broadcasts.eventGames')}
      detail={t('common.gameCount', { count: games.length })}
    >
      <Card isFlush>
        {[...games].reverse().map((game) => (
          <PlayerGameRow
            key={game.gameId}
            game={game}
            isRoundLive={rounds.some(({ id, status }) => id === game.roundId && status === 'live')}
            onPress={() => openGame(game)}
          />
        ))}
      </Card>
    </Section>
  );
}

function TieBreakValues({ names, values }) {
  const { t } = useTranslation();
  const formatTieBreak = useTieBreakFormatter();
  if (names.length === 0) return null;
  return (
    <Section title={t('broadcasts.tieBreakOrder')}>
      <Card isFlush>
        {names.map((name, index) => (
          <ListRow
            key={name}
            label={t(`broadcasts.tieBreaks.${name}`)}
            value={formatTieBreak(name, values[index])}
          />
        ))}
      </Card>
    </Section>
  );
}

/** A player's games in one event, and the way to their games in the database. */
export default function BroadcastPlayerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { broadcastId, playerId } = route.params;
  const { broadcast } = useLiveBroadcast(broadcastId);
  const playerQuery = useGetBroadcastPlayerQuery(playerId);
  const standings = useGetStandingsQuery(broadcastId).currentData;
  const standing = standings?.players.find(({ player }) => player.id === playerId);
  const fideId = playerQuery.currentData?.player.fideId;

  function openProfile({ name }) {
    navigation.navigate('PlayerProfile', { playerId: fideId ?? undefined, name, tab: 'games' });
  }

  const renderPlayer = ({ player, games }) => (
    <ScrollContent>
      <TwoColumns splitIndex={2}>
        <PlayerSummary player={player} standing={standing} />
        <Button
          icon="database-outline"
          label={t('broadcasts.databaseGames')}
          onPress={() => openProfile(player)}
        />
        <EventGames games={games} broadcastId={broadcastId} rounds={broadcast?.rounds} />
        {standing && (
          <TieBreakValues names={standings.tieBreaks} values={standing.tieBreakValues} />
        )}
      </TwoColumns>
    </ScrollContent>
  );

  return (
    <ScreenFrame>
      <TopBar title={broadcast?.name ?? t('tabs.names.broadcasts')} onBack={navigation.goBack}>
        {fideId && <FollowButton playerId={fideId} />}
      </TopBar>
      <SignInGate icon="trophy-outline" message={t('broadcasts.signIn')}>
        <OfflineBanner query={playerQuery} />
        <QueryBoundary hasBanner={false} query={playerQuery}>
          {renderPlayer}
        </QueryBoundary>
      </SignInGate>
    </ScreenFrame>
  );
}
