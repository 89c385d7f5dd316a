import { useCallback } from 'react';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { formatNotation } from '../../utils/formatNotation.js';
import { useBoardPreferences } from './BoardPreferencesContext.js';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns a function that shows SAN as Settings asks, in reading order even in Arabic text. */
export function useNotationFormatter() {
  const { notation } = useBoardPreferences();
  const { locale, direction } = useAppearance();
  return useCallback(
    (text) => {
      const formattedText = formatNotation(text, { notation, locale });
      if (direction === 'ltr') return formattedText;
      return LEFT_TO_RIGHT_ISOLATE + formattedText + POP_DIRECTIONAL_ISOLATE;
    },
    [notation, locale, direction],
  );
}
