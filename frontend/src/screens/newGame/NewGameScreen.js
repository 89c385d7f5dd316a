import { CHESS960_POSITION_COUNT, getChess960Fen } from '@rookscout/core/chess/chess960.js';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { snapBoardSize } from '../../components/board/boardGeometry.js';
import MiniBoard from '../../components/board/MiniBoard.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import TextField from '../../components/TextField.js';
import TopBar from '../../components/TopBar.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useWindowLayout } from '../../theme/layout.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createIntegerInputSchema } from '../../utils/createIntegerInputSchema.js';
import { pickChess960Number } from '../../utils/pickChess960Number.js';

const NUMBER_RANGE = { min: 0, max: CHESS960_POSITION_COUNT - 1 };
const PositionNumberSchema = createIntegerInputSchema(NUMBER_RANGE.min, NUMBER_RANGE.max);
const PAWNS_ONLY_FEN = '8/pppppppp/8/8/8/8/PPPPPPPP/8 w - - 0 1';
const MAX_PREVIEW_SIZE = 416;

function getStartFen(variant, numberText) {
  if (variant === 'standard') return START_FEN;
  const { success, data: positionNumber } = PositionNumberSchema.safeParse(numberText);
  return success ? getChess960Fen(positionNumber) : null;
}

export default function NewGameScreen({ navigation }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const { width, height, isLandscape } = useWindowLayout();
  const [variant, setVariant] = useState('standard');
  const [numberText, setNumberText] = useState(() => String(pickChess960Number()));
  const fen = getStartFen(variant, numberText);
  const availableSize = Math.min(
    MAX_PREVIEW_SIZE,
    width - 2 * SPACING.gutter,
    height * (isLandscape ? 0.7 : 0.42),
  );

  function startGame() {
    navigation.goBack();
    openAnalysis({ fen, variant });
  }

  return (
    <ScreenFrame>
      <TopBar title={t('tools.newGame')} onBack={navigation.goBack} />
      <ScrollContent isForm={!isLandscape}>
        <View style={[styles.content, isLandscape && styles.row]}>
          <View style={styles.preview}>
            <MiniBoard fen={fen ?? PAWNS_ONLY_FEN} size={snapBoardSize(availableSize)} />
          </View>
          <View style={[styles.content, isLandscape && styles.fill]}>
            <SegmentPicker
              label={t('newGame.variant')}
              options={[
                { value: 'standard', label: t('newGame.standard') },
                { value: 'chess960', label: t('tools.chess960') },
              ]}
              value={variant}
              onChange={setVariant}
            />
            {variant === 'chess960' && (
              <TextField
                label={t('newGame.positionNumber')}
                hint={t('newGame.positionHint')}
                error={fen ? undefined : t('common.integerRange', NUMBER_RANGE)}
                inputMode="numeric"
                selectTextOnFocus
                value={numberText}
                onChangeText={setNumberText}
                trailing={
                  <IconButton
                    icon="dice-5-outline"
                    color="accent"
                    label={t('newGame.random')}
                    onPress={() => setNumberText(String(pickChess960Number()))}
                  />
                }
              />
            )}
            <Button label={t('newGame.start')} disabled={!fen} onPress={startGame} />
          </View>
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.section },
  fill: { flex: 1 },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.badge },
});
