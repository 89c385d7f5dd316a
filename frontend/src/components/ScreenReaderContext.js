// Status messages are announced, because React Native has live regions only on Android's View.
import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';

export const DISABLED_SCREEN_READER = {
  isEnabled: false,
  announce: () => {},
  focus: () => {},
  spellSan: (text) => text,
  spellNotation: (text) => text,
};

/**
 * `{ isEnabled, announce(text), focus(element), spellSan(text), spellNotation(text) }`. While a
 * screen reader is on, `spellSan` puts the SAN in a label into words, and `spellNotation` does so
 * for text that formatNotation has converted.
 */
export const ScreenReaderContext = createContext(DISABLED_SCREEN_READER);

export function useScreenReader() {
  return useContext(ScreenReaderContext);
}

/** Returns a function that announces its text, unless the calling screen is covered. */
export function useAnnounce() {
  const { announce } = useScreenReader();
  const navigation = useContext(NavigationContext);
  return useCallback(
    (text) => {
      if (navigation === undefined || navigation.isFocused()) announce(text);
    },
    [announce, navigation],
  );
}

/** Announces `text` on mount, unless `skipsInitial`, and when it changes. A falsy text is silent. */
export function useAnnouncement(text, { skipsInitial = false } = {}) {
  const announce = useAnnounce();
  const previousTextRef = useRef(skipsInitial ? text : null);
  useEffect(() => {
    if (text && text !== previousTextRef.current) announce(text);
    previousTextRef.current = text;
  }, [announce, text]);
}
