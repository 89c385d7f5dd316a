import Board from '../../components/board/Board.js';
import { useScreenReader } from '../../components/ScreenReaderContext.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import ConnectedPromotionPicker from './ConnectedPromotionPicker.js';
import MoveAnnouncement from './MoveAnnouncement.js';

/** The Board for screens, with haptics and announcements. `lastMove` is `{ san, uci }`. */
export default function ConnectedBoard({ lastMove, onMove, ...boardProps }) {
  const triggerHaptic = useHaptics();
  const screenReader = useScreenReader();

  function handleMove(move) {
    triggerHaptic(move.san.includes('x') ? 'capture' : 'move');
    onMove(move);
  }

  return (
    <>
      <Board
        {...boardProps}
        lastMove={lastMove?.uci}
        PromotionPickerComponent={ConnectedPromotionPicker}
        onMove={onMove && handleMove}
      />
      {screenReader.isEnabled && <MoveAnnouncement fen={boardProps.fen} san={lastMove?.san} />}
    </>
  );
}
