import { countRemaining, useQuota } from '../../../hooks/useQuota.js';
import { useGetSavedPreparationQuery } from '../../../store/playersApi.js';
import { countPreparationCost } from './packStatus.js';

/** The preparation views that `players` need and that are left today, or null until both are known. */
export function usePreparationCost(players) {
  const quota = useQuota().data?.quota;
  const dossiers = useGetSavedPreparationQuery().data?.dossiers;
  if (!quota || !dossiers) return null;
  const cost = countPreparationCost(players, dossiers);
  const remaining = countRemaining(quota, 'prep');
  return { cost, remaining, isWithinQuota: cost <= remaining };
}
