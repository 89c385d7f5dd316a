import { COLORS } from '@rookscout/core/chess/fen.js';
import {
  filterGames,
  isCountedGame,
  summarizeResults,
} from '@rookscout/core/masters/preparation/playerGames.js';
import { listTopOpenings } from '@rookscout/core/masters/preparation/topOpenings.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import Section from '../../../components/Section.js';
import SegmentPicker from '../../../components/SegmentPicker.js';
import StatusMessage from '../../../components/StatusMessage.js';
import { useRetainedState } from '../../../hooks/useRetainedState.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { SPACING } from '../../../theme/metrics.js';
import OpeningRows from './OpeningRows.js';

const COLLAPSED_FAMILY_COUNT = 10;
// Leaves room for the games beneath.
const SIDE_BY_SIDE_FAMILY_COUNT = 3;

function OpeningList({ games, color, collapsedCount, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [isExpanded, setIsExpanded] = useRetainedState(`openingsExpanded:${color}`, false);
  const colorGames = useMemo(
    () => filterGames(games, { color }).filter(isCountedGame),
    [games, color],
  );
  const families = useMemo(() => listTopOpenings(colorGames), [colorGames]);
  if (colorGames.length === 0) {
    return <StatusMessage isCompact icon="chess-pawn" title={t(`players.noGamesAs.${color}`)} />;
  }

  const results = summarizeResults(colorGames);
  const shownFamilies = isExpanded ? families : families.slice(0, collapsedCount);
  return (
    <>
      <Section
        title={t(`profile.scoreAs.${color}`, { score: formatPercent(results.score) })}
        detail={t('profile.record', {
          record: `+${results.wins} =${results.draws} −${results.losses}`,
        })}
        style={styles.summary}
      />
      {shownFamilies.map((family) => (
        <OpeningRows
          key={family.name}
          family={family}
          onSelect={(opening) => onSelect({ color, opening })}
        />
      ))}
      {shownFamilies.length < families.length && (
        <Button variant="text" label={t('profile.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

/** `games` are classified. `onSelect({ color, opening })` shows the games of an opening. */
export default function TopOpenings({ isSideBySide, ...listProps }) {
  const { t } = useTranslation();
  const [selectedColor, setSelectedColor] = useRetainedState('openingsColor', 'white');
  const shownColors = isSideBySide ? COLORS : [selectedColor];
  const collapsedCount = isSideBySide ? SIDE_BY_SIDE_FAMILY_COUNT : COLLAPSED_FAMILY_COUNT;
  return (
    <>
      {!isSideBySide && (
        <SegmentPicker
          label={t('players.filterNames.color')}
          options={COLORS.map((color) => ({ value: color, label: t(`profile.as.${color}`) }))}
          value={selectedColor}
          onChange={setSelectedColor}
          style={styles.picker}
        />
      )}
      <View style={styles.columns}>
        {shownColors.map((color) => (
          <View key={color} style={styles.fill}>
            <OpeningList {...listProps} color={color} collapsedCount={collapsedCount} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  picker: { marginHorizontal: SPACING.gutter, marginTop: SPACING.gap },
  summary: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.tight,
  },
});
