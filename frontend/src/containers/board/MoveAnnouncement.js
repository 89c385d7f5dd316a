import { getFullmoveNumber, getOppositeColor, getTurn } from '@rookscout/core/chess/fen.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounce, useScreenReader } from '../../components/ScreenReaderContext.js';

function countPlayedPlies(fen) {
  return 2 * (getFullmoveNumber(fen) - 1) + (getTurn(fen) === 'black' ? 1 : 0);
}

/** Tells a screen reader of each new `fen`, by the move `san` that led to it. */
export default function MoveAnnouncement({ fen, san }) {
  const { t } = useTranslation();
  const { spellSan } = useScreenReader();
  const announce = useAnnounce();
  const previousFenRef = useRef(fen);

  useEffect(() => {
    const previousFen = previousFenRef.current;
    previousFenRef.current = fen;
    if (fen === previousFen) return;
    if (!san) {
      announce(t('analysis.startPosition'));
      return;
    }
    const plyCount = countPlayedPlies(fen);
    const moveText = `${t(`colors.${getOppositeColor(getTurn(fen))}`)}: ${spellSan(san)}`;
    const backText = t('spoken.backToMove', { number: Math.ceil(plyCount / 2) });
    announce(plyCount < countPlayedPlies(previousFen) ? `${backText} ${moveText}` : moveText);
  }, [t, announce, spellSan, fen, san]);

  return null;
}
