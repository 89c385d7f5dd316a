import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';

const PAGE_SIZE = 50;

/** Flagged and skipped games by number. With `onOpenGame(gameId)`, the flagged ones can be opened. */
export default function ProblemList({ outcome, initialRowCount, onOpenGame }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const problems = [
    ...outcome.flagged.map((problem) => ({ ...problem, isFlagged: true })),
    ...outcome.skipped,
  ].sort((left, right) => left.game - right.game);
  if (problems.length === 0) return null;

  return (
    <Card isFlush>
      {problems.slice(0, rowCount).map(({ game, gameId, reason, text, isFlagged }) => (
        <ListRow
          key={game}
          leading={
            isFlagged ? (
              <IconTile icon="flag-outline" tone="warning" />
            ) : (
              <IconTile icon="cancel" tone="danger" />
            )
          }
          label={isFlagged ? t('import.flaggedGame', { game }) : t('import.skippedGame', { game })}
          detail={t(`pgnProblems.${reason}`, { text })}
          hasChevron={Boolean(gameId)}
          onPress={gameId && (() => onOpenGame(gameId))}
        />
      ))}
      {problems.length > rowCount && (
        <Button
          variant="text"
          label={t('import.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
