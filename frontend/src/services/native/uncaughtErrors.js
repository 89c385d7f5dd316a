export function createNativeUncaughtErrors(errorUtils) {
  return {
    /** While subscribed, an error thrown by an event handler or a timer does not end the app. */
    subscribe(listener) {
      const defaultHandler = errorUtils.getGlobalHandler();
      errorUtils.setGlobalHandler((error) => {
        const isFatal = false;
        defaultHandler(error, isFatal);
        listener(error);
      });
      return () => errorUtils.setGlobalHandler(defaultHandler);
    },
  };
}
