import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { summarizeGame } from '@rookscout/core/masters/gameSummary.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';
import { COLORS } from '@rookscout/core/masters/preparation/positions.js';
import { listTopOpenings } from '@rookscout/core/masters/preparation/profile.js';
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
import { useOpeningBook } from '../../../hooks/useOpeningBook.js';
import { useAppearance } from '../../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import FilterChip from '../FilterChip.js';
import GameFilterChips from '../GameFilterChips.js';
import { useGameOpener } from '../useGameOpener.js';

const PAGE_SIZE = 30;
const MAX_OPENING_OPTIONS = 30;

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
  const rival = summary[getOppositeColor(game.color)];
  const result = RESULT_STYLES.get(game.score);
  return (
    <ListRow
      testID="history-row"
      aria-label={joinDetails(
        t(`profile.results.${result.name}`),
        t(`profile.as.${game.color}`),
        rival.name,
        summary.event,
      )}
      leading={
        <View style={[styles.resultDisc, { backgroundColor: colors[result.background] }]}>
          <Typography weight={700} color={result.color} align="center" maxFontSizeMultiplier={1.2}>
            {result.symbol}
          </Typography>
        </View>
      }
      label={rival.name}
      detail={joinDetails(
        game.eco,
        summary.event,
        game.source === 'files' && t('players.sources.files'),
      )}
      value={rival.rating ?? undefined}
      trailing={<ColorDisc color={game.color} />}
      onPress={onPress}
    />
  );
}

function useOpeningOptions(games, color) {
  const openingBook = useOpeningBook();
  return useMemo(() => {
    if (!openingBook) return [];
    const openings = listTopOpenings(filterGames(games, { color }), {
      openingBook,
      limit: MAX_OPENING_OPTIONS,
    });
    return openings.map(({ eco, name }) => ({ value: eco, label: `${eco} ${name}` }));
  }, [games, color, openingBook]);
}

function HistoryFilters({ games, filter, onChange }) {
  const { t } = useTranslation();
  const openingOptions = useOpeningOptions(games, filter.color);
  const hasOpeningOption = !filter.eco || openingOptions.some(({ value }) => value === filter.eco);
  const optionsByField = {
    color: COLORS.map((color) => ({ value: color, label: t(`profile.as.${color}`) })),
    eco: hasOpeningOption
      ? openingOptions
      : [{ value: filter.eco, label: filter.eco }, ...openingOptions],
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

export default function GameHistory({ opponent, filter, onChangeFilter }) {
  const { t } = useTranslation();
  const openGame = useGameOpener(opponent.player.id);
  const games = useMemo(() => filterGames(opponent.games, filter), [opponent.games, filter]);
  return (
    <View style={styles.container}>
      <HistoryFilters games={opponent.games} filter={filter} onChange={onChangeFilter} />
      {games.length > 0 ? (
        <PagedGames key={JSON.stringify(filter)} games={games} onOpenGame={openGame} />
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
