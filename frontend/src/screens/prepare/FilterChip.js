import { useTranslation } from 'react-i18next';
import MenuChip from '../../components/MenuChip.js';

/** Edits one `field` of a `filter` object. Choosing "All" unsets it. */
export default function FilterChip({ label, field, options, filter, onChange }) {
  const { t } = useTranslation();
  return (
    <MenuChip
      label={label}
      options={[{ value: undefined, label: t('players.filters.all') }, ...options]}
      value={filter[field]}
      onChange={(value) => onChange({ ...filter, [field]: value })}
    />
  );
}
