import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice.js';
import Typography from '../../../components/Typography.js';
import { countRemaining, useQuota } from '../../../hooks/useQuota.js';
import { useGetSavedPreparationQuery } from '../../../store/playersApi.js';
import { countPreparationCost } from './packStatus.js';

/** Says what downloading the dossiers of `players` takes from today's preparation views. */
export default function QuotaCost({ players }) {
  const { t } = useTranslation();
  const quota = useQuota().data?.quota;
  const dossiers = useGetSavedPreparationQuery().data?.dossiers;
  if (!quota || !dossiers) return null;
  const cost = countPreparationCost(players, dossiers);
  const remaining = countRemaining(quota, 'prep');
  if (cost > remaining) {
    return <Notice tone="warning" message={t('packs.costOverLimit', { cost, remaining })} />;
  }
  return (
    <Typography role="status" variant="detail" color="secondary" align="center">
      {t('packs.cost', { cost, remaining })}
    </Typography>
  );
}
