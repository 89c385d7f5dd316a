import { START_FEN } from '@rookscout/core/chess/fen.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import {
  filterGames,
  isCountedGame,
  summarizeResults,
} from '@rookscout/core/masters/preparation/playerGames.js';
import { COLORS } from '@rookscout/core/masters/preparation/positions.js';
import { listTopOpenings } from '@rookscout/core/masters/preparation/profile.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge.js';
import Notation from '../../../components/board/Notation.js';
import Section from '../../../components/Section.js';
import SegmentPicker from '../../../components/SegmentPicker.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import StatusMessage from '../../../components/StatusMessage.js';
import Typography from '../../../components/Typography.js';
import { useOpeningBook } from '../../../hooks/useOpeningBook.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../../theme/layout.js';
import { SPACING } from '../../../theme/metrics.js';
import { formatMoves } from '../../../utils/formatMoves.js';
import ScoreBar from '../ScoreBar.js';

const MAX_OPENINGS = 12;

function OpeningRow({ opening: { eco, name, ucis, results, isWeakSpot }, onPress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  // Several codes share one name, and differ by this move.
  const lastMove = useMemo(() => formatMoves(playUciLine(START_FEN, ucis).slice(-1)), [ucis]);
  return (
    <Pressable
      role="button"
      testID="opening-row"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Badge label={eco} tone="neutral" />
      <View style={styles.rowContent}>
        <View style={styles.line}>
          <Typography weight={600} numberOfLines={2} style={styles.fill}>
            {name} <Notation variant="detail" color="muted" text={lastMove} />
          </Typography>
          <Typography weight={700}>{formatPercent(results.score)}</Typography>
        </View>
        <View style={styles.line}>
          <Typography variant="detail" color="muted" style={styles.gameCount}>
            {t('common.gameCount', { count: results.gameCount })}
          </Typography>
          <View style={styles.fill}>
            <ScoreBar results={results} />
          </View>
          {isWeakSpot && <Badge tone="danger" label={t('profile.weakSpot')} />}
        </View>
      </View>
    </Pressable>
  );
}

function OpeningList({ games, color, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  const openingBook = useOpeningBook();
  const colorGames = useMemo(
    () => filterGames(games, { color }).filter(isCountedGame),
    [games, color],
  );
  const openings = useMemo(
    () => openingBook && listTopOpenings(colorGames, { openingBook, limit: MAX_OPENINGS }),
    [colorGames, openingBook],
  );
  if (colorGames.length === 0) {
    return <StatusMessage isCompact icon="chess-pawn" title={t(`players.noGamesAs.${color}`)} />;
  }
  if (!openings) return <SkeletonRows />;

  const results = summarizeResults(colorGames);
  return (
    <>
      <Section
        title={t(`profile.scoreAs.${color}`, { score: formatPercent(results.score) })}
        detail={t('profile.record', {
          record: `+${results.wins} =${results.draws} −${results.losses}`,
        })}
        style={styles.summary}
      />
      {openings.map((opening) => (
        <OpeningRow
          key={opening.eco}
          opening={opening}
          onPress={() => onSelect({ color, eco: opening.eco })}
        />
      ))}
    </>
  );
}

/** `onSelect({ color, eco })` shows the games of an opening. */
export default function TopOpenings({ games, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isTablet, isLandscape } = useWindowLayout();
  const [selectedColor, setSelectedColor] = useState('white');

  if (isTablet && isLandscape) {
    return (
      <View style={styles.columns}>
        {COLORS.map((color) => (
          <View key={color} style={styles.fill}>
            <OpeningList games={games} color={color} onSelect={onSelect} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <View>
      <SegmentPicker
        label={t('players.filterNames.color')}
        options={COLORS.map((color) => ({ value: color, label: t(`profile.as.${color}`) }))}
        value={selectedColor}
        onChange={setSelectedColor}
        style={styles.picker}
      />
      <OpeningList games={games} color={selectedColor} onSelect={onSelect} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: 'row' },
    picker: { marginHorizontal: SPACING.gutter, marginTop: SPACING.gap },
    summary: {
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.gutter,
      paddingBottom: SPACING.tight,
    },
    row: {
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.small,
      borderBottomWidth: 1,
      borderBottomColor: colors.recess,
    },
    pressed: { backgroundColor: colors.fill },
    rowContent: { flex: 1, gap: SPACING.tight },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
    gameCount: { minWidth: 72 },
  });
