// The loading, failed, offline and loaded states of an RTK Query result.
//   <QueryBoundary query={playersQuery}>{({ players }) => …}</QueryBoundary>
import ScrollContent from '../components/ScrollContent.js';
import SkeletonRows from '../components/SkeletonRows.js';
import { useTransitionValue } from '../components/useTransitionValue.js';
import { hasQueryFailed } from '../utils/hasQueryFailed.js';
import OfflineBanner from './OfflineBanner.js';
import QueryError from './QueryError.js';

export default function QueryBoundary({
  query,
  skeleton = <SkeletonRows />,
  isCompact,
  hasBanner = true,
  children,
}) {
  const { currentData, error, refetch } = query;
  const hasData = currentData !== undefined;
  // A store update cannot be interrupted, so the content mounts in a render of its own.
  const canMountContent = useTransitionValue(hasData);
  if (hasData && canMountContent) {
    return (
      <>
        {hasBanner && Boolean(currentData?.cachedAt) && (
          <OfflineBanner cachedAt={currentData.cachedAt} />
        )}
        {children(currentData)}
      </>
    );
  }
  if (hasQueryFailed(query)) {
    const failure = <QueryError error={error} onRetry={refetch} isCompact={isCompact} />;
    return isCompact ? failure : <ScrollContent>{failure}</ScrollContent>;
  }
  return skeleton;
}
