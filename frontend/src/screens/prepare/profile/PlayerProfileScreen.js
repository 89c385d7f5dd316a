import { classifyGames } from '@rookscout/core/masters/preparation/topOpenings.js';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import DeferredUpdate from '../../../components/DeferredUpdate.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import TopBar from '../../../components/TopBar.js';
import UnderlineTabs from '../../../components/UnderlineTabs.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import SignInGate from '../../../containers/SignInGate.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../../../theme/layout.js';
import { SPACING } from '../../../theme/metrics.js';
import FollowButton from '../../../containers/FollowButton.js';
import { TextScaleProvider } from '../../../theme/TextScaleContext.js';
import NoGamesMessage from '../NoGamesMessage.js';
import { useOpponent } from '../useOpponent.js';
import AddLinkDialog from './AddLinkDialog.js';
import GameHistory from './GameHistory.js';
import LinkedAccounts from './LinkedAccounts.js';
import PlayerIdentity from './PlayerIdentity.js';
import PlayerResolver from './PlayerResolver.js';
import TopOpenings from './TopOpenings.js';
import { useOpeningIndex } from './useOpeningIndex.js';

const TAB_NAMES = ['openings', 'games', 'accounts'];

const ProfileContent = memo(function ProfileContent({
  opponent,
  openingIndex,
  initialTab = 'openings',
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isWide, isTablet, isLandscape } = useWindowLayout();
  const { bottom } = useContentInsets();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const [filter, setFilter] = useState({});
  const [isAddingLink, setIsAddingLink] = useState(false);
  const games = useMemo(
    () => openingIndex && classifyGames(opponent.games, openingIndex),
    [opponent.games, openingIndex],
  );
  const scrollRef = useRef(null);
  const heightsRef = useRef({ identity: 0, openings: 0 });
  // A wide tablet shows both repertoires above the games, with no tabs.
  const isSinglePage = isTablet && isLandscape;
  // A tablet has room for the accounts beside the tabs.
  const tabNames = TAB_NAMES.filter((name) => name !== 'accounts' || !isTablet);
  const tab = tabNames.includes(selectedTab) ? selectedTab : tabNames[0];
  const scrollStyle = { paddingBottom: bottom + SPACING.section };

  function filterHistory(gameFilter) {
    setFilter(gameFilter);
    setSelectedTab('games');
  }

  function showGames(gameFilter) {
    filterHistory(gameFilter);
    const { identity, openings } = heightsRef.current;
    scrollRef.current.scrollTo({ y: isSinglePage ? openings : identity, animated: isSinglePage });
  }

  function recordHeight(part, { nativeEvent }) {
    heightsRef.current[part] = nativeEvent.layout.height;
  }

  // Rotating to portrait then shows the tab of the part that was in view.
  function selectTabByOffset({ nativeEvent: { contentOffset } }) {
    setSelectedTab(contentOffset.y > heightsRef.current.openings / 2 ? 'games' : 'openings');
  }

  function renderGamePanels() {
    if (opponent.games.length === 0) return <NoGamesMessage />;
    if (!games) return <SkeletonRows />;
    return (
      <>
        {(isSinglePage || tab === 'openings') && (
          <View
            style={isSinglePage && styles.openings}
            onLayout={(event) => recordHeight('openings', event)}
          >
            <TopOpenings games={games} isSideBySide={isSinglePage} onSelect={showGames} />
          </View>
        )}
        {(isSinglePage || tab === 'games') && (
          <GameHistory
            playerId={opponent.player.id}
            games={games}
            filter={filter}
            onChangeFilter={filterHistory}
          />
        )}
      </>
    );
  }

  const identity = <PlayerIdentity opponent={opponent} />;
  const accounts = (
    <LinkedAccounts
      player={opponent.player}
      links={opponent.links}
      onAddLink={() => setIsAddingLink(true)}
    />
  );
  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={[styles.sideColumn, isTablet && styles.tabletSideColumn]}>
          <ScrollView contentContainerStyle={scrollStyle} keyboardShouldPersistTaps="handled">
            <TextScaleProvider isDense>
              {identity}
              {isTablet && accounts}
            </TextScaleProvider>
          </ScrollView>
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        style={styles.mainColumn}
        contentContainerStyle={scrollStyle}
        onScroll={isSinglePage ? selectTabByOffset : undefined}
        stickyHeaderIndices={[1]}
        keyboardShouldPersistTaps="handled"
      >
        <View onLayout={(event) => recordHeight('identity', event)}>{!isWide && identity}</View>
        <View style={styles.tabs}>
          {!isSinglePage && (
            <UnderlineTabs
              tabs={tabNames.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
              value={tab}
              onChange={setSelectedTab}
            />
          )}
        </View>
        <DeferredUpdate>{tab === 'accounts' ? accounts : renderGamePanels()}</DeferredUpdate>
      </ScrollView>
      {isAddingLink && (
        <AddLinkDialog playerId={opponent.player.id} onClose={() => setIsAddingLink(false)} />
      )}
    </View>
  );
});

/** Params: `playerId`, or only `name`; `tab` picks the first tab. */
export default function PlayerProfileScreen({ navigation, route }) {
  const { playerId, name, tab } = route.params;
  const { t } = useTranslation();
  const query = useOpponent(playerId);
  // Built while the games download.
  const openingIndex = useOpeningIndex();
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
            {(opponent) => (
              <ProfileContent opponent={opponent} openingIndex={openingIndex} initialTab={tab} />
            )}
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
    openings: { borderBottomWidth: 1, borderBottomColor: colors.border },
    tabs: { backgroundColor: colors.page },
  });
