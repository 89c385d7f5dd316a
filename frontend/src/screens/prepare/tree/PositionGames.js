import { summarizeGame } from '@rookscout/core/masters/gameSummary.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GameRow from '../../../components/GameRow.js';
import Section from '../../../components/Section.js';
import { useTransitionValue } from '../../../components/useTransitionValue.js';
import VirtualList from '../../../components/VirtualList.js';
import { SPACING } from '../../../theme/metrics.js';
import { useGameOpener } from '../useGameOpener.js';

/** The opponent's games that reach `fen`, under an optional `header`. Each opens at that position. */
export default function PositionGames({ playerId, games, fen, orientation, header }) {
  const { t } = useTranslation();
  const openGame = useGameOpener(playerId);
  const hasDrawnHeader = useTransitionValue(fen) === fen;

  function renderGame({ item: game }) {
    const { white, black, result, year, event } = summarizeGame(game, game.labels);
    return (
      <GameRow
        white={white}
        black={black}
        result={result}
        year={year}
        detail={event}
        onPress={() => openGame(games, game, { positionFen: fen, orientation })}
      />
    );
  }

  return (
    <VirtualList
      key={fen}
      data={hasDrawnHeader ? games : []}
      keyExtractor={(game) => String(game.id)}
      renderItem={renderGame}
      ListHeaderComponent={
        <>
          {header}
          {games.length > 0 && (
            <Section
              title={t('common.gameCount', { count: games.length })}
              style={styles.heading}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.tight,
  },
});
