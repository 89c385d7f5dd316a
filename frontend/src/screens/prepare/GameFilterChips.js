import { SPEEDS } from '@rookscout/core/masters/facets.js';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FilterChip from './FilterChip.js';

/** The chips for years, speed and source. The last appears only if `games` come from both sources. */
export default memo(function GameFilterChips({ games, filter, onChange }) {
  const { t } = useTranslation();
  const { years, speeds, sources } = useMemo(() => {
    const collectValues = (field) => [...new Set(games.map((game) => game[field]))].filter(Boolean);
    return {
      years: collectValues('year'),
      speeds: SPEEDS.filter((speed) => collectValues('speed').includes(speed)),
      sources: collectValues('source'),
    };
  }, [games]);

  const chips = [
    { field: 'speed', values: speeds, getLabel: (speed) => t(`speeds.${speed}`) },
    { field: 'sinceYear', values: years, getLabel: (year) => t('players.filters.since', { year }) },
    { field: 'untilYear', values: years, getLabel: (year) => t('players.filters.until', { year }) },
    { field: 'source', values: sources, getLabel: (source) => t(`players.sources.${source}`) },
  ];
  return chips
    .filter(({ field, values }) => values.length > (field === 'source' ? 1 : 0))
    .map(({ field, values, getLabel }) => (
      <FilterChip
        key={field}
        label={t(`players.filterNames.${field}`)}
        field={field}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        filter={filter}
        onChange={onChange}
      />
    ));
});
