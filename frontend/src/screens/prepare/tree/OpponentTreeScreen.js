import { getTurn, START_FEN } from '@rookscout/core/chess/fen.js';
import { playUci, playUciLine } from '@rookscout/core/chess/rules.js';
import { describePosition } from '@rookscout/core/masters/preparation/positionReport.js';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import BoardLayout from '../../../components/board/BoardLayout.js';
import ChipRow from '../../../components/ChipRow.js';
import Deferred from '../../../components/Deferred.js';
import DeferredUpdate from '../../../components/DeferredUpdate.js';
import IconButton from '../../../components/IconButton.js';
import ScreenFrame from '../../../components/ScreenFrame.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import StatusMessage from '../../../components/StatusMessage.js';
import TopBar from '../../../components/TopBar.js';
import UnderlineTabs from '../../../components/UnderlineTabs.js';
import ConnectedBoard from '../../../containers/board/ConnectedBoard.js';
import MovePathBar, { MOVE_PATH_HEIGHT } from '../../../containers/explorer/MovePathBar.js';
import MyFilesPanel from '../../../containers/files/MyFilesPanel.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import SignInGate from '../../../containers/SignInGate.js';
import { useMovePath } from '../../../hooks/useMovePath.js';
import { useOpenAnalysis } from '../../../hooks/useOpenAnalysis.js';
import { useOpeningName } from '../../../hooks/useOpeningName.js';
import { usePanelMoveHandler } from '../../../hooks/usePanelMoveHandler.js';
import { useRepertoire } from '../../../hooks/useRepertoires.js';
import { useWindowLayout } from '../../../theme/layout.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import { shortenOpeningName } from '../../../utils/shortenOpeningName.js';
import GameFilterChips from '../GameFilterChips.js';
import { useOpponent } from '../useOpponent.js';
import { getOpponentTree } from '../getOpponentTree.js';
import MastersPanel from './MastersPanel.js';
import OpponentMoveTable from './OpponentMoveTable.js';
import PositionGames from './PositionGames.js';

const BOARD_HEIGHT_RATIO = 0.4;
const TAB_NAMES = ['opponent', 'masters', 'files'];

const OpponentTree = memo(function OpponentTree({ opponent, params, onBack }) {
  const { userColor, ucis } = params;
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const openAnalysis = useOpenAnalysis();
  const [tab, setTab] = useState('opponent');
  const [filter, setFilter] = useState(params.filter);
  const [areFiltersShown, setAreFiltersShown] = useState(false);
  const { game, node, line, playMove, selectNode } = useMovePath(
    useMemo(() => playUciLine(START_FEN, ucis), [ucis]),
  );
  const { fen } = node;
  const opening = useOpeningName(game, node.id);
  const repertoire = useRepertoire(userColor);
  const opponentTree = getOpponentTree(opponent, userColor, filter);
  const report = useMemo(
    () => describePosition(opponentTree, fen, repertoire),
    [opponentTree, fen, repertoire],
  );
  const playPanelMove = usePanelMoveHandler(fen, playMove);

  const analysePosition = () =>
    openAnalysis({ game, nodeId: node.id, orientation: userColor, startsEngine: true });
  const analyseAction = {
    icon: 'magnify',
    label: t('database.analysePosition'),
    onPress: analysePosition,
  };
  const gameListProps = {
    playerId: opponent.player.id,
    games: report.games,
    fen,
    orientation: userColor,
  };

  const opponentMoves = (
    <>
      {areFiltersShown && (
        <ChipRow>
          <GameFilterChips games={opponent.games} filter={filter} onChange={setFilter} />
        </ChipRow>
      )}
      <OpponentMoveTable
        moves={report.moves}
        isOpponentTurn={getTurn(fen) !== userColor}
        onSelectMove={({ uci }) => playPanelMove(playUci(fen, uci))}
      />
      {report.games.length === 0 && (
        <StatusMessage
          isCompact
          icon="map-marker-question-outline"
          title={t('opponentTree.noGames')}
          action={analyseAction}
        />
      )}
    </>
  );
  const panels = {
    opponent: isTablet ? (
      <ScrollView>{opponentMoves}</ScrollView>
    ) : (
      <PositionGames {...gameListProps} header={opponentMoves} />
    ),
    masters: (
      <MastersPanel
        masters={report.masters}
        fen={fen}
        orientation={userColor}
        onPlayMove={playPanelMove}
        onRequestEngine={analysePosition}
      />
    ),
    files: <MyFilesPanel fen={fen} orientation={userColor} onPlayMove={playPanelMove} />,
  };

  function toggleFilters() {
    setTab('opponent');
    setAreFiltersShown(!areFiltersShown);
  }

  return (
    <BoardLayout
      header={
        <TopBar
          title={opponent.player.name}
          subtitle={joinDetails(
            t(`profile.as.${opponentTree.tree.color}`),
            opening && shortenOpeningName(opening.name),
          )}
          onBack={onBack}
        >
          <IconButton
            icon="filter-variant"
            label={t('opponentTree.filters')}
            aria-expanded={areFiltersShown}
            isActive={Object.values(filter).some(Boolean)}
            onPress={toggleFilters}
          />
          <IconButton {...analyseAction} />
        </TopBar>
      }
      maxBoardHeightRatio={BOARD_HEIGHT_RATIO}
      renderBoard={(size) => (
        <ConnectedBoard
          size={size}
          fen={fen}
          orientation={userColor}
          lastMove={node}
          onMove={playMove}
        />
      )}
      boardFooter={<MovePathBar line={line} currentNode={node} onSelectNode={selectNode} />}
      boardFooterHeight={MOVE_PATH_HEIGHT}
      secondary={<PositionGames {...gameListProps} />}
    >
      <UnderlineTabs
        tabs={TAB_NAMES.map((value) => ({ value, label: t(`opponentTree.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <DeferredUpdate>{panels[tab]}</DeferredUpdate>
    </BoardLayout>
  );
});

/** Params: `playerId`, `name`, `userColor`, the games' `filter`, and the `ucis` to the first position. */
export default function OpponentTreeScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useOpponent(params.playerId);
  const placeholder = (
    <ScreenFrame>
      <TopBar title={params.name} onBack={navigation.goBack} />
      <SignInGate message={t('players.guestMessage')}>
        <QueryBoundary query={query}>{() => <SkeletonRows />}</QueryBoundary>
      </SignInGate>
    </ScreenFrame>
  );
  if (!query.currentData) return placeholder;
  return (
    <Deferred fallback={placeholder}>
      <OpponentTree opponent={query.currentData} params={params} onBack={navigation.goBack} />
    </Deferred>
  );
}
