import { useTranslation } from 'react-i18next';
import MenuChip from '../../components/MenuChip.js';

const SPEED_SELECTIONS = ['classical', 'rapid', 'blitz', 'classical,rapid', 'rapid,blitz'];

const formatSpeeds = (t, speeds) =>
  speeds
    .split(',')
    .map((speed) => t(`speeds.${speed}`))
    .join(' + ');

/** `value` is a comma-separated list of speeds, or undefined for all. */
export default function SpeedFilterChip({ value, onChange }) {
  const { t } = useTranslation();
  const options = SPEED_SELECTIONS.map((speeds) => ({
    value: speeds,
    label: formatSpeeds(t, speeds),
  }));
  return (
    <MenuChip
      label={t('explorer.speed.name')}
      options={[{ label: t('explorer.speed.all') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
