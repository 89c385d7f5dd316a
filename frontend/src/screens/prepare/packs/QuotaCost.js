import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice.js';
import Typography from '../../../components/Typography.js';
import { useHasUsablePack } from '../../../hooks/useOfflineDatabase.js';
import { usePreparationCost } from './usePreparationCost.js';

/** Says what downloading the dossiers of `players` takes from today's preparation views. */
export default function QuotaCost({ players, isUpdate = false }) {
  const { t } = useTranslation();
  const preparationCost = usePreparationCost(players);
  // New players come from the offline database, and only an update asks the server.
  const isFree = useHasUsablePack() && !isUpdate;
  if (!preparationCost || isFree) return null;
  const { cost, remaining, isWithinQuota } = preparationCost;
  if (!isWithinQuota) {
    return <Notice tone="warning" message={t('packs.costOverLimit', { cost, remaining })} />;
  }
  return (
    <Typography role="status" variant="detail" color="secondary" align="center">
      {t('packs.cost', { cost, remaining })}
    </Typography>
  );
}
