import { SEARCHED_RESULTS } from '@rookscout/core/contracts/gameSearch.js';
import { useTranslation } from 'react-i18next';
import MenuChip from '../../components/MenuChip.js';
import RatingFilterChip from '../../containers/explorer/RatingFilterChip.js';
import SpeedFilterChip from '../../containers/explorer/SpeedFilterChip.js';

const RESULT_NAMES = ['white', 'draw', 'black'];

/** The chips of a game search. `onChange` receives the changed criteria. */
export default function SearchFilters({ criteria, onChange }) {
  const { t } = useTranslation();
  const resultOptions = SEARCHED_RESULTS.map((value, index) => ({
    value,
    label: t(`gameSearch.results.${RESULT_NAMES[index]}`),
  }));
  return (
    <>
      <MenuChip
        label={t('gameSearch.result')}
        options={[{ label: t('gameSearch.anyResult') }, ...resultOptions]}
        value={criteria.result}
        onChange={(result) => onChange({ result })}
      />
      <RatingFilterChip range={criteria} onChange={onChange} />
      <SpeedFilterChip value={criteria.speeds} onChange={(speeds) => onChange({ speeds })} />
    </>
  );
}
