import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Notation from '../../components/board/Notation.js';
import GameRow from '../../components/GameRow.js';
import ListRow from '../../components/ListRow.js';
import UnderlineTabs from '../../components/UnderlineTabs.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useOpenPositionGames } from '../../hooks/useOpenPositionGames.js';
import { useRetainedState } from '../../hooks/useRetainedState.js';

/** The top and recent games of an explorer reply. Each opens on the board at `fen`. */
export default memo(function ExplorerGames({ fen, position, orientation, disabled }) {
  const { t } = useTranslation();
  const openAllGames = useOpenPositionGames(fen, orientation);
  const openAnalysis = useOpenAnalysis();
  const [listName, setListName] = useRetainedState('explorerGameList', 'topGames');
  const games = position[listName];

  function openGame(index) {
    const ids = games.map((game) => game.id);
    openAnalysis({ sequence: { source: 'masters', ids, index }, positionFen: fen, orientation });
  }

  return (
    <>
      <UnderlineTabs
        tabs={[
          { value: 'topGames', label: t('explorer.topGames') },
          { value: 'recentGames', label: t('explorer.recentGames') },
        ]}
        value={listName}
        onChange={setListName}
      />
      {games.map(({ white, black, result, year, event, san }, index) => (
        <GameRow
          // By index, so that the next position reuses the rows' views.
          key={index}
          white={white}
          black={black}
          result={result}
          year={year}
          detail={event}
          trailing={san && <Notation color="secondary" text={san} />}
          disabled={disabled}
          onPress={() => openGame(index)}
        />
      ))}
      {position.games > games.length && (
        <ListRow
          hasChevron
          icon="format-list-bulleted"
          label={t('explorer.allGames', { total: position.games })}
          disabled={disabled}
          onPress={openAllGames}
        />
      )}
    </>
  );
});
