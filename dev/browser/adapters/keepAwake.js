export function createBrowserKeepAwake() {
  let wakeLockPromise = null;
  return {
    activate() {
      // A hidden or headless page is refused the lock, and has no screen to keep on.
      wakeLockPromise ??= navigator.wakeLock.request('screen').catch(() => null);
    },
    deactivate() {
      wakeLockPromise?.then((wakeLock) => wakeLock?.release());
      wakeLockPromise = null;
    },
  };
}
