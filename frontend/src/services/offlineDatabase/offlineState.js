// The state of the offline database. A version is `{ version, baseId, gameCount, sizeBytes }`.

/** The part that survives a restart. */
export const INITIAL_STORED_STATE = {
  installed: null,
  /** The version being fetched, with the `totalBytes` and `remainingBytes` of its download. */
  pending: null,
  /** The bases that have a file on the device. */
  baseIds: [],
  isPaused: false,
  isWifiOnly: true,
  isUsedOnline: true,
};

export const INITIAL_STATE = {
  ...INITIAL_STORED_STATE,
  error: null,
  secondsLeft: null,
  isRetrying: false,
  isOnline: false,
  isWifi: false,
  isSubscriber: false,
};

export const describeVersion = ({ version, baseId, gameCount, sizeBytes }) => ({
  version,
  baseId,
  gameCount,
  sizeBytes,
});

function getDownloadState({ installed, pending, error }) {
  if (pending) return error ? 'failed' : 'downloading';
  return installed ? 'ready' : 'absent';
}

/**
 * Returns the OfflineDb record. `state` is 'absent', 'downloading', 'ready' or 'failed'; the other
 * fields describe the installed version, which keeps answering during an update.
 */
export function toOfflineDb(state) {
  const { version = null, sizeBytes: bytes = 0, gameCount = 0 } = state.installed ?? {};
  return { version, state: getDownloadState(state), bytes, gameCount };
}

/** Returns what keeps a pending download from running, or null. */
export function getWaitReason({ isSubscriber, isPaused, isOnline, isWifi, isWifiOnly }) {
  if (!isSubscriber) return 'subscription';
  if (isPaused) return 'paused';
  if (!isOnline) return 'connection';
  return isWifiOnly && !isWifi ? 'wifi' : null;
}

export const isPackUsable = ({ installed, isSubscriber }) => installed !== null && isSubscriber;

export const isPackPreferred = (state) =>
  isPackUsable(state) && (state.isUsedOnline || !state.isOnline);
