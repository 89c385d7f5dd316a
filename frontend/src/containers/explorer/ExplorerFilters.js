import { PERIOD_START_YEARS } from '@rookscout/core/masters/facets.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ChipRow from '../../components/ChipRow.js';
import MenuChip from '../../components/MenuChip.js';
import { selectExplorerFilter, updateExplorerFilter } from '../../store/explorerFilterSlice.js';
import RatingFilterChip from './RatingFilterChip.js';
import SpeedFilterChip from './SpeedFilterChip.js';

export default memo(function ExplorerFilters() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filter = useSelector(selectExplorerFilter);
  const updateFilter = (changes) => dispatch(updateExplorerFilter(changes));

  const periodOptions = PERIOD_START_YEARS.map((year) => ({
    value: year,
    label: t('explorer.period.since', { year }),
  })).reverse();

  return (
    <ChipRow>
      <RatingFilterChip range={filter} onChange={updateFilter} />
      <SpeedFilterChip value={filter.speeds} onChange={(speeds) => updateFilter({ speeds })} />
      <MenuChip
        label={t('explorer.period.name')}
        options={[{ label: t('explorer.period.all') }, ...periodOptions]}
        value={filter.sinceYear}
        onChange={(sinceYear) => updateFilter({ sinceYear })}
      />
    </ChipRow>
  );
});
