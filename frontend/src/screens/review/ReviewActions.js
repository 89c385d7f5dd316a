import { useNavigation } from '@react-navigation/native';
import { annotateGame } from '@rookscout/core/engine/review/annotateGame.js';
import { listExercises } from '@rookscout/core/engine/review/exercises.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import ActionMenu from '../../components/ActionMenu.js';
import Button from '../../components/Button.js';
import ColorDisc from '../../components/ColorDisc.js';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar.js';
import { editAnalysis } from '../../store/analysisSlice.js';
import { SPACING } from '../../theme/metrics.js';
import { getPlayerNames } from './getPlayerNames.js';

function RetryButton({ analysisId, game, review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingSide, setIsChoosingSide] = useState(false);
  const sides = Object.entries(getPlayerNames(game))
    .map(([color, name]) => ({
      leading: <ColorDisc color={color} />,
      label: name || t(`colors.${color}`),
      value: listExercises(game, review, color).length,
      onPress: () => navigation.navigate('RetryMistakes', { analysisId, review, color }),
    }))
    .filter((side) => side.value > 0);
  return (
    <>
      <Button
        isCompact
        label={t('review.retryMistakes')}
        disabled={sides.length === 0}
        onPress={() => (sides.length > 1 ? setIsChoosingSide(true) : sides[0].onPress())}
        style={styles.button}
      />
      {isChoosingSide && (
        <ActionMenu
          title={t('review.chooseSide')}
          actions={sides}
          onClose={() => setIsChoosingSide(false)}
        />
      )}
    </>
  );
}

function WriteButton({ analysisId, game, review }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showUndoSnackbar = useUndoSnackbar(analysisId);
  const annotatedGame = useMemo(() => annotateGame(game, review), [game, review]);
  const isWritten = annotatedGame === game;

  function writeIntoGame() {
    dispatch(editAnalysis(analysisId, () => ({ game: annotatedGame })));
    showUndoSnackbar(t('review.writtenMessage'), { previousGame: game, editedGame: annotatedGame });
  }

  return (
    <Button
      isCompact
      variant="outline"
      label={isWritten ? t('review.written') : t('review.write')}
      icon={isWritten ? 'check' : undefined}
      disabled={isWritten}
      onPress={writeIntoGame}
      style={styles.button}
    />
  );
}

export default memo(function ReviewActions({ analysisId, game, review }) {
  // A live game's moves can be corrected after the review has started.
  const currentReview = useMemo(() => createReview(game, review), [game, review]);
  const props = { analysisId, game, review: currentReview };
  return (
    <View style={styles.row}>
      <RetryButton {...props} />
      <WriteButton {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  button: { flex: 1, paddingHorizontal: SPACING.small },
});
