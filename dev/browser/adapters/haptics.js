const VIBRATION_PATTERNS_MS = {
  selection: [5],
  move: [10],
  capture: [20],
  success: [10, 60, 10],
  warning: [20, 80, 20],
  error: [30, 60, 30, 60, 30],
};

export function createBrowserHaptics() {
  return {
    trigger(kind) {
      const pattern = VIBRATION_PATTERNS_MS[kind];
      if (!pattern) throw new RangeError(`Unknown haptic kind: ${kind}`);
      // Chromium logs an error for a vibration before the first user gesture.
      if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(pattern);
    },
  };
}
