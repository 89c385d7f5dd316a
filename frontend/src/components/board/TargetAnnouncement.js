import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../ScreenReaderContext.js';

/** Tells a screen reader where the selected piece can go. `targets` is a Map by square. */
export default function TargetAnnouncement({ targets }) {
  const { t } = useTranslation();
  const squares = [...targets.keys()].sort().join(', ');
  useAnnouncement(targets.size > 0 ? t('spoken.targets', { squares }) : t('spoken.noTargets'));
  return null;
}
