import { COLORS } from '@rookscout/core/chess/fen.js';
import { formatStandaloneFen } from '@rookscout/core/chess/fenValidation.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Chip from '../../components/Chip.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { useScreenReader } from '../../components/ScreenReaderContext.js';
import Section from '../../components/Section.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import ToggleRow from '../../components/ToggleRow.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { SPACING } from '../../theme/metrics.js';
import { editorActions } from './editorState.js';

const CASTLING_RIGHTS = { white: 'KQ', black: 'kq' };
const CASTLING_SANS = { k: 'O-O', q: 'O-O-O' };

function ChipSection({ title, children }) {
  if (children.length === 0) return null;
  return (
    <Section title={title} style={styles.chipSection}>
      <View style={styles.chips}>{children}</View>
    </Section>
  );
}

function CastlingChips({ color, options, onEdit }) {
  const { t } = useTranslation();
  const { spellSan } = useScreenReader();
  return (
    <ChipSection title={t(`editor.canCastle.${color}`)}>
      {options.map(({ right, isGranted }) => {
        const san = CASTLING_SANS[right.toLowerCase()];
        return (
          <Chip
            key={right}
            label={san}
            aria-label={`${t(`colors.${color}`)} ${spellSan(san)}`}
            isSelected={isGranted}
            onPress={() => onEdit(editorActions.setCastlingRight({ right, isGranted: !isGranted }))}
          />
        );
      })}
    </ChipSection>
  );
}

/** The parts of a position that are not pieces. `position` is what describePosition returns. */
export default memo(function PositionOptions({ turn, variant, position, onEdit, onEnterFen }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { fen, castlingOptions, enPassantSquares, enPassant } = position;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SegmentPicker
        label={t('editor.sideToMove')}
        options={COLORS.map((color) => ({
          value: color,
          label: t(`editor.toMove.${color}`),
        }))}
        value={turn}
        onChange={(color) => onEdit(editorActions.setTurn(color))}
      />
      {castlingOptions.length > 0 && (
        <View style={styles.castling}>
          {Object.entries(CASTLING_RIGHTS).map(([color, rights]) => (
            <CastlingChips
              key={color}
              color={color}
              options={castlingOptions.filter(({ right }) => rights.includes(right))}
              onEdit={onEdit}
            />
          ))}
        </View>
      )}
      <ChipSection title={t('editor.enPassant')}>
        {enPassantSquares.map((square) => (
          <Chip
            key={square}
            label={square}
            isSelected={square === enPassant}
            onPress={() => onEdit(editorActions.setEnPassant(square === enPassant ? null : square))}
          />
        ))}
      </ChipSection>
      <Card isFlush>
        <ListRow
          testID="editor-fen"
          label={t('editor.enterFen')}
          detail={fen}
          onPress={onEnterFen}
          action={
            <IconButton
              icon="content-copy"
              color="accent"
              label={t('analysis.copyFen')}
              onPress={() => copyText(formatStandaloneFen(fen))}
            />
          }
        />
        <ToggleRow
          label={t('editor.chess960Castling')}
          value={variant === 'chess960'}
          onValueChange={(isOn) => onEdit(editorActions.setVariant(isOn ? 'chess960' : 'standard'))}
        />
      </Card>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, padding: SPACING.gap },
  castling: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
  chipSection: { flexGrow: 1, gap: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
