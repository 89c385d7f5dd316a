import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoardPreferences } from '../components/board/BoardPreferencesContext.js';
import { DISABLED_SCREEN_READER, ScreenReaderContext } from '../components/ScreenReaderContext.js';
import { useServices } from '../hooks/useServices.js';
import { useAppearance } from '../theme/AppearanceContext.js';
import { createMoveSpeller } from '../utils/createMoveSpeller.js';
import { getPieceSymbols } from '../utils/formatNotation.js';

export default function ScreenReaderProvider({ children }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { notation } = useBoardPreferences();
  const { locale } = useAppearance();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);

  const value = useMemo(() => {
    if (!isEnabled) return DISABLED_SCREEN_READER;
    const spellNotation = createMoveSpeller(t, getPieceSymbols({ notation, locale }));
    return {
      isEnabled,
      announce: (text) => screenReader.announce(spellNotation(text)),
      focus: screenReader.focus,
      spellSan: createMoveSpeller(t),
      spellNotation,
    };
  }, [isEnabled, screenReader, t, notation, locale]);

  return <ScreenReaderContext value={value}>{children}</ScreenReaderContext>;
}
