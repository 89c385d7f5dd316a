import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { isTablebasePosition } from '@rookscout/core/contracts/tablebase.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionMenu from '../../components/ActionMenu.js';
import BoardLayout from '../../components/board/BoardLayout.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import IconButton from '../../components/IconButton.js';
import TopBar from '../../components/TopBar.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import ExplorerPanel from '../../containers/explorer/ExplorerPanel.js';
import MovePathBar, { MOVE_PATH_HEIGHT } from '../../containers/explorer/MovePathBar.js';
import { useMovePath } from '../../hooks/useMovePath.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useOpeningName } from '../../hooks/useOpeningName.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import { useContentInsets, useWindowLayout } from '../../theme/layout.js';
import { shortenOpeningName } from '../../utils/shortenOpeningName.js';
import PositionGamesPanel from './PositionGamesPanel.js';

const BOARD_HEIGHT_RATIO = 0.4;

export default function DatabaseScreen({ navigation }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const insets = useContentInsets();
  const isSignedIn = useSelector(selectIsSignedIn);
  const openAnalysis = useOpenAnalysis();
  const { game, node, line, playMove, selectNode, resetPath } = useMovePath();
  const opening = useOpeningName(game, node.id);
  const [orientation, setOrientation] = useState('white');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The tablebase panel spends no database query, so it loads an ending's games only on request.
  const hasGamesPanel = isSignedIn && !isTablebasePosition(node.fen);

  const analysePosition = () =>
    openAnalysis({ game, nodeId: node.id, orientation, startsEngine: true });
  const menuActions = [
    { icon: 'chip', label: t('database.analysePosition'), onPress: analysePosition },
    {
      icon: 'swap-vertical',
      label: t('board.flip'),
      onPress: () => setOrientation(getOppositeColor),
    },
  ];

  const header = (
    <TopBar
      title={t('tabs.names.database')}
      subtitle={opening && `${opening.eco} · ${shortenOpeningName(opening.name)}`}
    >
      <IconButton
        icon="magnify"
        label={t('gameSearch.title')}
        onPress={() => navigation.navigate('GameSearch')}
      />
      <IconButton
        icon="restart"
        label={t('database.restart')}
        disabled={line.length === 0}
        onPress={resetPath}
      />
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
    </TopBar>
  );
  return (
    <>
      <BoardLayout
        header={<DeferredUpdate>{header}</DeferredUpdate>}
        maxBoardHeightRatio={BOARD_HEIGHT_RATIO}
        renderBoard={(size) => (
          <ConnectedBoard
            size={size}
            fen={node.fen}
            orientation={orientation}
            lastMove={node}
            onMove={playMove}
          />
        )}
        boardFooter={<MovePathBar line={line} currentNode={node} onSelectNode={selectNode} />}
        boardFooterHeight={MOVE_PATH_HEIGHT}
        secondary={hasGamesPanel && <PositionGamesPanel fen={node.fen} orientation={orientation} />}
      >
        <ExplorerPanel
          fen={node.fen}
          orientation={orientation}
          hasGameList={!isTablet}
          bottomInset={insets.bottom}
          onPlayMove={playMove}
          onRequestEngine={analysePosition}
        />
      </BoardLayout>
      {isMenuOpen && (
        <ActionMenu
          title={t('tabs.names.database')}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
