import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notation from '../../components/board/Notation.js';
import GameRow from '../../components/GameRow.js';
import ListRow from '../../components/ListRow.js';
import UnderlineTabs from '../../components/UnderlineTabs.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { selectExplorerFilter } from '../../store/explorerFilterSlice.js';

/** The top and recent games of an explorer reply. Each opens on the board at `fen`. */
export default function ExplorerGames({ fen, position, orientation, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sinceYear, ...filter } = useSelector(selectExplorerFilter);
  const openAnalysis = useOpenAnalysis();
  const [listName, setListName] = useState('topGames');
  const games = position[listName];

  function openGame(index) {
    const ids = games.map((game) => game.id);
    openAnalysis({ sequence: { source: 'masters', ids, index }, positionFen: fen, orientation });
  }

  function openAllGames() {
    const criteria = { fen, ...filter, fromYear: sinceYear };
    navigation.dispatch(
      StackActions.push('MasterGames', { criteria, orientation, canRefine: true }),
    );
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
      {games.map(({ id, white, black, result, year, event, san }, index) => (
        <GameRow
          key={id}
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
}
