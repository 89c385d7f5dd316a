import { useCallback } from 'react';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { formatNotation } from '../../utils/formatNotation.js';
import { isolateLeftToRight } from '../../utils/isolateLeftToRight.js';
import { useBoardPreferences } from './BoardPreferencesContext.js';

/** Returns a function that shows SAN as Settings asks, in reading order even in Arabic text. */
export function useNotationFormatter() {
  const { notation } = useBoardPreferences();
  const { locale, direction } = useAppearance();
  return useCallback(
    (text) => {
      const formattedText = formatNotation(text, { notation, locale });
      return direction === 'ltr' ? formattedText : isolateLeftToRight(formattedText);
    },
    [notation, locale, direction],
  );
}
