import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice.js';
import Typography from '../../../components/Typography.js';
import { useOfflineDatabase } from '../../../hooks/useOfflineDatabase.js';
import { isPackUsable } from '../../../services/offlineDatabase/offlineState.js';
import { usePreparationCost } from './usePreparationCost.js';

/** Says what downloading the dossiers of `players` takes from today's preparation views. */
export default function QuotaCost({ players }) {
  const { t } = useTranslation();
  const preparationCost = usePreparationCost(players);
  const isFree = useOfflineDatabase((state) => isPackUsable(state) && !state.isOnline);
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
