import { MIN_EVIDENCE_GAMES } from '@rookscout/core/masters/preparation/weakSpots.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MiniBoard from '../../../components/board/MiniBoard.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import Typography from '../../../components/Typography.js';
import { useHasRoomForColumns, useWindowLayout } from '../../../theme/layout.js';
import { RADII, SPACING } from '../../../theme/metrics.js';
import FindingLine from './FindingLine.js';

const BOARD_SIZE = 96;
const TABLET_BOARD_SIZE = 176;
const MIN_ROW_WIDTH = 260;

function CardTitle({ icon, color, title }) {
  return (
    <View style={styles.title}>
      <Icon name={icon} size={16} color={color} />
      <Typography role="heading" variant="label" color={color} style={styles.fill}>
        {title}
      </Typography>
    </View>
  );
}

function SummaryCard({
  finding,
  fallback,
  isColumn,
  boardSize,
  userColor,
  onOpen,
  testID,
  ...titleProps
}) {
  const isStacked = !useHasRoomForColumns(MIN_ROW_WIDTH) || isColumn;
  const cardStyle = [styles.card, isColumn && styles.fill];
  if (!finding) {
    return (
      <Card testID={testID} style={cardStyle}>
        <CardTitle {...titleProps} />
        {fallback}
      </Card>
    );
  }
  const { fen, uci } = finding.moves.at(-1);
  return (
    <Card testID={testID} style={cardStyle} onPress={() => onOpen(finding.ucis)}>
      <CardTitle {...titleProps} />
      <View style={isStacked ? styles.column : styles.row}>
        <View style={[styles.board, isStacked && styles.centered]}>
          <MiniBoard fen={fen} lastMove={uci} orientation={userColor} size={boardSize} />
        </View>
        <View style={[styles.texts, !isStacked && styles.fill]}>
          <Typography variant="row">{finding.sentence}</Typography>
          <Typography variant="detail" color="muted">
            {finding.evidence}
          </Typography>
        </View>
      </View>
      <FindingLine moves={finding.moves} />
    </Card>
  );
}

function RepertoireFallback({ repertoire, userColor, onChooseRepertoire }) {
  const { t } = useTranslation();
  if (repertoire === undefined) return <SkeletonRows isBlock rowCount={1} />;
  if (repertoire) return <Typography color="secondary">{t('dossier.noGaps')}</Typography>;
  return (
    <>
      <Typography color="secondary">{t('repertoire.explanation')}</Typography>
      <Button
        variant="tonal"
        isCompact
        icon="book-open-variant"
        label={t(`repertoire.choose.${userColor}`)}
        onPress={onChooseRepertoire}
      />
    </>
  );
}

/** A dossier's top findings: the likeliest line, the weakest line and the first repertoire gap. */
export default function SummaryCards({ findings, userColor, onOpen, onChooseRepertoire }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const isColumn = useHasRoomForColumns();
  const boardSize = isColumn && isTablet ? TABLET_BOARD_SIZE : BOARD_SIZE;
  const { descriptions, gameCount, repertoire } = findings;
  const cardProps = { isColumn, boardSize, userColor, onOpen };
  const games = t('common.gameCount', { count: gameCount });
  return (
    <View style={isColumn ? styles.row : styles.column}>
      <SummaryCard
        {...cardProps}
        testID="likely-card"
        icon="chess-knight"
        color="accent"
        title={t('dossier.cards.likely')}
        finding={descriptions.likelyLines[0]}
        fallback={<Typography color="secondary">{t('dossier.tooFewGames', { games })}</Typography>}
      />
      <SummaryCard
        {...cardProps}
        testID="weak-card"
        icon="trending-down"
        color="danger"
        title={t('dossier.cards.weak')}
        finding={descriptions.reachableWeakSpots[0] ?? descriptions.weakSpots[0]}
        fallback={
          <Typography color="secondary">
            {gameCount < MIN_EVIDENCE_GAMES
              ? t('dossier.tooFewGames', { games })
              : t('dossier.noWeakSpots')}
          </Typography>
        }
      />
      <SummaryCard
        {...cardProps}
        testID="gap-card"
        icon="alert-outline"
        color="warning"
        title={t('dossier.cards.gap')}
        finding={descriptions.gaps[0]}
        fallback={
          <RepertoireFallback
            repertoire={repertoire}
            userColor={userColor}
            onChooseRepertoire={onChooseRepertoire}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.gap },
  column: { gap: SPACING.gap },
  card: { gap: SPACING.small, padding: SPACING.gap },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  board: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: RADII.badge },
  centered: { alignSelf: 'center' },
  texts: { gap: SPACING.tight },
});
