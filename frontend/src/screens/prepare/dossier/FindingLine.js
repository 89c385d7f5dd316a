import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Notation from '../../../components/board/Notation.js';
import Typography from '../../../components/Typography.js';
import { useOpeningBook } from '../../../hooks/useOpeningBook.js';
import { formatMoves } from '../../../utils/formatMoves.js';
import { shortenOpeningName } from '../../../utils/shortenOpeningName.js';

const MAX_WHOLE_LINE_PLIES = 16;
const SHORTENED_LINE_PLIES = 12;

/** The opening's name over the moves of a finding. Of a long line, only the end is shown. */
export default function FindingLine({ moves }) {
  const openingBook = useOpeningBook();
  const opening = useMemo(
    () =>
      moves
        .map(({ fen }) => openingBook?.findOpening(fen))
        .filter(Boolean)
        .at(-1),
    [moves, openingBook],
  );
  const text =
    moves.length > MAX_WHOLE_LINE_PLIES
      ? `… ${formatMoves(moves.slice(-SHORTENED_LINE_PLIES))}`
      : formatMoves(moves);
  return (
    <View style={styles.container}>
      {opening && (
        <Typography variant="detail" weight={600} color="secondary" isLtr>
          {shortenOpeningName(opening.name)}
        </Typography>
      )}
      <Notation variant="detail" color="secondary" text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 1 },
});
