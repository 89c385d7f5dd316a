export function createNativeBackButton(backHandler) {
  return {
    /** The newest listener alone gets a press. Without one, React Navigation goes back. */
    subscribe(listener) {
      const subscription = backHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
