function getNetworkState() {
  const isOnline = navigator.onLine;
  return { isOnline, isWifi: isOnline && navigator.connection?.type !== 'cellular' };
}

export function createBrowserNetwork() {
  return {
    subscribe(listener) {
      const notifyListener = () => listener(getNetworkState());
      const subscription = new AbortController();
      window.addEventListener('online', notifyListener, { signal: subscription.signal });
      window.addEventListener('offline', notifyListener, { signal: subscription.signal });
      notifyListener();
      return () => subscription.abort();
    },
  };
}
