import { getTurn } from '@rookscout/core/chess/fen.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapPiecesBySquare } from './boardPieces.js';

const PIECE_ORDER = ['wk', 'wq', 'wr', 'wb', 'wn', 'wp', 'bk', 'bq', 'br', 'bb', 'bn', 'bp'];

/** An invisible element before the squares, which reads the whole position to a screen reader. */
export default function PositionDescription({ fen }) {
  const { t } = useTranslation();
  const piecesBySquare = mapPiecesBySquare(fen);
  const occupiedSquares = [...piecesBySquare.keys()].sort();
  const pieceTexts = PIECE_ORDER.flatMap((piece) => {
    const squares = occupiedSquares.filter((square) => piecesBySquare.get(square) === piece);
    return squares.length > 0 ? `${t(`board.pieces.${piece}`)} ${squares.join(', ')}` : [];
  });
  const label = [t(`editor.toMove.${getTurn(fen)}`), ...pieceTexts].join('; ');
  return <View accessible role="img" aria-label={label} style={styles.description} />;
}

const styles = StyleSheet.create({
  // Screen readers skip an element that has no area.
  description: { position: 'absolute', top: 0, width: '100%', height: 1 },
});
