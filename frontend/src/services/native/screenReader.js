export function createNativeScreenReader(accessibilityInfo) {
  return {
    /** Calls `listener(isEnabled)` once, and on each change. */
    subscribe(listener) {
      accessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = accessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    // Without `queue`, VoiceOver cuts a move short to announce the reply.
    announce: (text) =>
      accessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focus: (element) => accessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
