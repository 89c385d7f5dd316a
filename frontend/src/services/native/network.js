function toNetworkState({ type, isConnected, isInternetReachable, details }) {
  // Both flags are null until the first check has finished.
  const isOnline = isConnected !== false && isInternetReachable !== false;
  // Another phone's hotspot is wifi too, but it is metered.
  return { isOnline, isWifi: isOnline && type === 'wifi' && !details.isConnectionExpensive };
}

export function createNativeNetwork({ netInfo, apiUrl }) {
  netInfo.configure({
    // The default address is Google's, and Android's own check fails wherever Google is blocked.
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Any answer shows a connection. A server that is starting up is not the user's wifi.
    reachabilityTest: async () => true,
  });
  return {
    subscribe: (listener) => netInfo.addEventListener((state) => listener(toNetworkState(state))),
  };
}
