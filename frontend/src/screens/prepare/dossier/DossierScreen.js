import { useNavigation } from '@react-navigation/native';
import { COLORS, getOppositeColor } from '@rookscout/core/chess/fen.js';
import { getMainRating, NO_TITLE } from '@rookscout/core/players/player.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import ChipRow from '../../../components/ChipRow.js';
import Deferred from '../../../components/Deferred.js';
import DeferredUpdate from '../../../components/DeferredUpdate.js';
import IconButton from '../../../components/IconButton.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import ScrollContent from '../../../components/ScrollContent.js';
import SegmentPicker from '../../../components/SegmentPicker.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import StatusMessage from '../../../components/StatusMessage.js';
import TopBar from '../../../components/TopBar.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import SignInGate from '../../../containers/SignInGate.js';
import { useHasRoomForColumns, useWindowLayout } from '../../../theme/layout.js';
import { SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import FollowButton from '../../../containers/FollowButton.js';
import GameFilterChips from '../GameFilterChips.js';
import NoGamesMessage from '../NoGamesMessage.js';
import { useOpponent } from '../useOpponent.js';
import { usePlayerSummary } from '../usePlayerSummary.js';
import FindingSection from './FindingSection.js';
import RepertoireDialog from './RepertoireDialog.js';
import SavePreparationButton from './SavePreparationButton.js';
import SummaryCards from './SummaryCards.js';
import { useFindings } from './useFindings.js';

const MIN_BUTTON_ROW_WIDTH = 480;
const SECTION_NAMES = [
  'gaps',
  'preparedLines',
  'reachableWeakSpots',
  'likelyLines',
  'weakSpots',
  'changes',
];

function Findings({ opponent, userColor, filter, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasButtonRow = useHasRoomForColumns(MIN_BUTTON_ROW_WIDTH);
  const [isChoosingRepertoire, setIsChoosingRepertoire] = useState(false);
  const findings = useFindings(opponent, userColor, filter);
  const { player } = opponent;
  const openTree = (ucis) =>
    navigation.navigate('OpponentTree', {
      playerId: player.id,
      name: player.name,
      userColor,
      filter,
      ucis,
    });

  if (findings.gameCount === 0) {
    const hasFilter = Object.values(filter).some(Boolean);
    return (
      <StatusMessage
        icon="chess-pawn"
        title={
          hasFilter
            ? t('players.filters.noMatch')
            : t(`players.noGamesAs.${getOppositeColor(userColor)}`)
        }
        action={hasFilter && { label: t('players.filters.clear'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <>
      <View style={styles.summary}>
        <SummaryCards
          findings={findings}
          userColor={userColor}
          onOpen={openTree}
          onChooseRepertoire={() => setIsChoosingRepertoire(true)}
        />
        <View style={[styles.actions, hasButtonRow && styles.row]}>
          <Button
            icon="file-tree"
            label={t('dossier.walkTree', {
              games: t('common.gameCount', { count: findings.gameCount }),
            })}
            onPress={() => openTree([])}
            style={hasButtonRow && styles.fill}
          />
          <SavePreparationButton
            player={player}
            userColor={userColor}
            findings={findings}
            style={hasButtonRow && styles.fill}
          />
        </View>
      </View>
      <Deferred>
        {SECTION_NAMES.map((name) => (
          <FindingSection
            key={name}
            title={t(`dossier.sections.${name}`)}
            findings={findings.descriptions[name]}
            note={name === 'weakSpots' && t('dossier.weakSpotNote')}
            onOpen={openTree}
          />
        ))}
        {findings.repertoire && (
          <Button
            variant="text"
            icon="book-open-variant"
            label={t(`repertoire.choose.${userColor}`)}
            onPress={() => setIsChoosingRepertoire(true)}
          />
        )}
      </Deferred>
      {isChoosingRepertoire && (
        <RepertoireDialog color={userColor} onClose={() => setIsChoosingRepertoire(false)} />
      )}
    </>
  );
}

const DossierContent = memo(function DossierContent({ opponent }) {
  const { t } = useTranslation();
  const { isLandscape } = useWindowLayout();
  const [userColor, setUserColor] = useState('white');
  const [filter, setFilter] = useState({});
  if (opponent.games.length === 0) return <NoGamesMessage />;
  return (
    <ScrollContent>
      <View style={[styles.controls, isLandscape && styles.inlineControls]}>
        <SegmentPicker
          label={t('players.filterNames.color')}
          options={COLORS.map((color) => ({ value: color, label: t(`dossier.iHave.${color}`) }))}
          value={userColor}
          onChange={setUserColor}
          style={isLandscape ? styles.inlinePicker : styles.picker}
        />
        <ChipRow>
          <GameFilterChips games={opponent.games} filter={filter} onChange={setFilter} />
        </ChipRow>
      </View>
      <DeferredUpdate>
        <Findings
          opponent={opponent}
          userColor={userColor}
          filter={filter}
          onClearFilter={() => setFilter({})}
        />
      </DeferredUpdate>
    </ScrollContent>
  );
});

export default function DossierScreen({ navigation, route }) {
  const { playerId, name } = route.params;
  const { t } = useTranslation();
  const summarizePlayer = usePlayerSummary();
  const query = useOpponent(playerId);
  const player = query.currentData?.player;
  return (
    <ScreenFrame>
      <TopBar
        title={name}
        subtitle={
          player &&
          joinDetails(
            player.title !== NO_TITLE && player.title,
            getMainRating(player),
            summarizePlayer(player),
          )
        }
        onBack={navigation.goBack}
      >
        <FollowButton playerId={playerId} />
        <IconButton
          icon="account-outline"
          label={t('profile.title')}
          onPress={() => navigation.navigate('PlayerProfile', { playerId, name }, { pop: true })}
        />
      </TopBar>
      <SignInGate message={t('players.guestMessage')}>
        <QueryBoundary
          query={query}
          skeleton={<SkeletonRows isBlock rowCount={3} rowHeight={150} />}
        >
          {(opponent) => <DossierContent key={playerId} opponent={opponent} />}
        </QueryBoundary>
      </SignInGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and sit closer to the cards than a section would.
  controls: {
    gap: SPACING.tight,
    marginHorizontal: -SPACING.gutter,
    marginTop: -SPACING.tight,
    marginBottom: -SPACING.gutter,
  },
  picker: { marginHorizontal: SPACING.gutter },
  inlineControls: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.gap },
  inlinePicker: { flexGrow: 1, flexBasis: 300, marginStart: SPACING.gutter },
  summary: { gap: SPACING.gutter },
  actions: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
