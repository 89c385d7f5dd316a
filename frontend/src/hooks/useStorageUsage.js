import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/sessionSlice.js';
import { useLibraryQuery } from './useLibraryQuery.js';

const loadUsedBytes = (library) => library.getUsedBytes();

/** `limitBytes` is null for a guest, whose files never leave the device. */
export function useStorageUsage() {
  const user = useSelector(selectUser);
  const { data: usedBytes = 0, isLoading } = useLibraryQuery(loadUsedBytes);
  return { isLoading, usedBytes, limitBytes: user && TIER_LIMITS[user.tier].storageBytes };
}
