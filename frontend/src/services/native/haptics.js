const FEEDBACK_TYPES = {
  selection: 'selection',
  move: 'impactLight',
  capture: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export function createNativeHaptics(hapticFeedback) {
  return { trigger: (kind) => hapticFeedback.trigger(FEEDBACK_TYPES[kind]) };
}
