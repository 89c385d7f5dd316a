import { COLORS, getOppositeColor } from '@rookscout/core/chess/fen.js';
import { summarizeGame } from '@rookscout/core/masters/gameSummary.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';
import { listTopOpenings } from '@rookscout/core/masters/preparation/topOpenings.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import ChipRow from '../../../components/ChipRow.js';
import ColorDisc from '../../../components/ColorDisc.js';
import ListRow from '../../../components/ListRow.js';
import Section from '../../../components/Section.js';
import StatusMessage from '../../../components/StatusMessage.js';
import Typography from '../../../components/Typography.js';
import { useAppearance } from '../../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../../theme/metrics.js';
import { formatPlayerName } from '../../../utils/formatPlayerName.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import FilterChip from '../FilterChip.js';
import GameFilterChips from '../GameFilterChips.js';
import { useGameOpener } from '../useGameOpener.js';

const PAGE_SIZE = 30;

const RESULT_STYLES = new Map([
  [1, { name: 'win', symbol: '1', background: 'accentTint', color: 'accent' }],
  [0.5, { name: 'draw', symbol: '½', background: 'recess', color: 'secondary' }],
  [0, { name: 'loss', symbol: '0', background: 'dangerTint', color: 'danger' }],
  [null, { name: 'unfinished', symbol: '*', background: 'recess', color: 'secondary' }],
]);

function HistoryRow({ game, onPress }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const summary = summarizeGame(game, game.labels);
  const otherPlayer = summary[getOppositeColor(game.color)];
  const result = RESULT_STYLES.get(game.score);
  return (
    <ListRow
      testID="history-row"
      aria-label={joinDetails(
        t(`profile.results.${result.name}`),
        t(`profile.as.${game.color}`),
        otherPlayer.name,
        summary.event,
      )}
      leading={
        <View style={[styles.resultDisc, { backgroundColor: colors[result.background] }]}>
          <Typography weight={700} color={result.color} align="center" maxFontSizeMultiplier={1.2}>
            {result.symbol}
          </Typography>
        </View>
      }
      label={formatPlayerName(otherPlayer.name)}
      detail={joinDetails(
        game.opening?.eco,
        summary.event,
        game.source === 'files' && t('players.sources.files'),
      )}
      value={otherPlayer.rating ?? undefined}
      trailing={<ColorDisc color={game.color} />}
      onPress={onPress}
    />
  );
}

/** The player's opening families with the filter's colour, after the selected opening if it is not one. */
function useOpeningOptions(games, { color, opening }) {
  const names = useMemo(
    () => listTopOpenings(filterGames(games, { color })).map(({ name }) => name),
    [games, color],
  );
  const allNames = !opening || names.includes(opening) ? names : [opening, ...names];
  return allNames.map((name) => ({ value: name, label: name }));
}

function HistoryFilters({ games, filter, onChange }) {
  const { t } = useTranslation();
  const openingOptions = useOpeningOptions(games, filter);
  const optionsByField = {
    color: COLORS.map((color) => ({ value: color, label: t(`profile.as.${color}`) })),
    opening: openingOptions,
    score: [1, 0.5, 0].map((score) => ({
      value: score,
      label: t(`profile.results.${RESULT_STYLES.get(score).name}`),
    })),
  };
  return (
    <ChipRow>
      {Object.entries(optionsByField).map(([field, options]) => (
        <FilterChip
          key={field}
          label={t(`players.filterNames.${field}`)}
          field={field}
          options={options}
          filter={filter}
          onChange={onChange}
        />
      ))}
      <GameFilterChips games={games} filter={filter} onChange={onChange} />
    </ChipRow>
  );
}

function PagedGames({ games, onOpenGame }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      {games.slice(0, shownCount).map((game, index) => (
        <View key={game.id}>
          {game.year !== games[index - 1]?.year && (
            <Section
              title={game.year ?? t('profile.undated')}
              detail={t('common.gameCount', {
                count: games.filter(({ year }) => year === game.year).length,
              })}
              style={styles.year}
            />
          )}
          <HistoryRow game={game} onPress={() => onOpenGame(games, game)} />
        </View>
      ))}
      {games.length > shownCount && (
        <Button
          variant="outline"
          label={t('profile.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          style={styles.more}
        />
      )}
    </>
  );
}

export default function GameHistory({ playerId, games, filter, onChangeFilter }) {
  const { t } = useTranslation();
  const openGame = useGameOpener(playerId);
  const matchingGames = useMemo(() => filterGames(games, filter), [games, filter]);
  return (
    <View style={styles.container}>
      <HistoryFilters games={games} filter={filter} onChange={onChangeFilter} />
      {matchingGames.length > 0 ? (
        <PagedGames key={JSON.stringify(filter)} games={matchingGames} onOpenGame={openGame} />
      ) : (
        <StatusMessage
          isCompact
          icon="filter-off-outline"
          title={t('players.filters.noMatch')}
          action={{ label: t('players.filters.clear'), onPress: () => onChangeFilter({}) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.tight },
  year: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  resultDisc: { width: 28, height: 28, justifyContent: 'center', borderRadius: RADII.pill },
  more: { marginHorizontal: SPACING.gutter, marginTop: SPACING.gap },
});
