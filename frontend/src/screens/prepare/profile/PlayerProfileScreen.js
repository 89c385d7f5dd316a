import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ScreenFrame from '../../../components/ScreenFrame.js';
import TopBar from '../../../components/TopBar.js';
import UnderlineTabs from '../../../components/UnderlineTabs.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import SignInGate from '../../../containers/SignInGate.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../../../theme/layout.js';
import { SPACING } from '../../../theme/metrics.js';
import FollowButton from '../FollowButton.js';
import NoGamesMessage from '../NoGamesMessage.js';
import { useOpponent } from '../useOpponent.js';
import GameHistory from './GameHistory.js';
import LinkedAccounts from './LinkedAccounts.js';
import PlayerIdentity from './PlayerIdentity.js';
import PlayerResolver from './PlayerResolver.js';
import TopOpenings from './TopOpenings.js';

const TAB_NAMES = ['openings', 'games', 'accounts'];

function ProfileContent({ opponent, initialTab = 'openings' }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isWide, isTablet } = useWindowLayout();
  const { bottom } = useContentInsets();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const [filter, setFilter] = useState({});
  // A tablet has room for the accounts beside the tabs.
  const tabNames = TAB_NAMES.filter((name) => name !== 'accounts' || !isTablet);
  const tab = tabNames.includes(selectedTab) ? selectedTab : tabNames[0];
  const scrollStyle = { paddingBottom: bottom + SPACING.section };

  function showGames(gameFilter) {
    setFilter(gameFilter);
    setSelectedTab('games');
  }

  const identity = <PlayerIdentity opponent={opponent} />;
  const accounts = <LinkedAccounts player={opponent.player} links={opponent.links} />;
  const panels = {
    openings: <TopOpenings games={opponent.games} onSelect={showGames} />,
    games: <GameHistory opponent={opponent} filter={filter} onChangeFilter={setFilter} />,
  };
  const gamesPanel = opponent.games.length > 0 ? panels[tab] : <NoGamesMessage />;
  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={[styles.sideColumn, isTablet && styles.tabletSideColumn]}>
          <ScrollView contentContainerStyle={scrollStyle} keyboardShouldPersistTaps="handled">
            {identity}
            {isTablet && accounts}
          </ScrollView>
        </View>
      )}
      <ScrollView
        style={styles.mainColumn}
        contentContainerStyle={scrollStyle}
        stickyHeaderIndices={[1]}
        keyboardShouldPersistTaps="handled"
      >
        <View>{!isWide && identity}</View>
        <View style={styles.tabs}>
          <UnderlineTabs
            tabs={tabNames.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
            value={tab}
            onChange={setSelectedTab}
          />
        </View>
        {tab === 'accounts' ? accounts : gamesPanel}
      </ScrollView>
    </View>
  );
}

/** Params: `playerId`, or only `name`; `tab` picks the first tab. */
export default function PlayerProfileScreen({ navigation, route }) {
  const { playerId, name, tab } = route.params;
  const { t } = useTranslation();
  const query = useOpponent(playerId);
  const isUnidentified = !playerId || (query.error?.code === 'not_found' && Boolean(name));
  return (
    <ScreenFrame>
      <TopBar
        title={query.currentData?.player.name ?? name ?? t('profile.title')}
        onBack={navigation.goBack}
      >
        {query.currentData && <FollowButton playerId={playerId} />}
      </TopBar>
      <SignInGate message={t('players.guestMessage')}>
        {isUnidentified ? (
          <PlayerResolver name={name} onResolve={(id) => navigation.setParams({ playerId: id })} />
        ) : (
          <QueryBoundary query={query}>
            {(opponent) => <ProfileContent opponent={opponent} initialTab={tab} />}
          </QueryBoundary>
        )}
      </SignInGate>
    </ScreenFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    sideColumn: { width: 260, borderEndWidth: 1, borderEndColor: colors.border },
    tabletSideColumn: { width: 300 },
    mainColumn: { flex: 1 },
    tabs: { backgroundColor: colors.page },
  });
