/**
 * Returns the props that let a screen reader or a keyboard press a View whose touches go to a
 * gesture handler. VoiceOver's double tap calls onAccessibilityTap; TalkBack's, like a key press,
 * is a click without a pointer.
 */
export function getActivationProps(onActivate) {
  return {
    tabIndex: 0,
    onAccessibilityTap: () => onActivate(),
    onClick: ({ nativeEvent }) => {
      if (!nativeEvent.pointerType) onActivate();
    },
  };
}
