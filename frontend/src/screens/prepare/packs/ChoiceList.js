import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Notice from '../../../components/Notice.js';
import PageList from '../../../components/PageList.js';
import Typography from '../../../components/Typography.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import PlayerRow from '../PlayerRow.js';
import { usePlayerSummary } from '../usePlayerSummary.js';

const getChoiceKey = (choice) => choice.key;

function ChoiceRow({ choice, onUpdateChoice, onOpenMenu }) {
  const { t } = useTranslation();
  const summarizePlayer = usePlayerSummary();
  const { entry, player, candidates, isCertain, isSelected } = choice;
  const listedAs = t('packs.review.listedAs', { name: joinDetails(entry.name, entry.rating) });
  const doubt =
    candidates.length > 0 ? `${summarizePlayer(player)}\n${listedAs}` : t('packs.review.notFound');
  return (
    <PlayerRow
      role="checkbox"
      aria-checked={isSelected}
      player={player}
      detail={isCertain ? undefined : doubt}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'accent' : 'muted'}
        />
      }
      action={
        <IconButton
          icon={isCertain ? 'account-switch-outline' : 'account-question'}
          color={isCertain ? 'muted' : 'warning'}
          label={t('packs.review.change', { name: entry.name })}
          onPress={() => onOpenMenu(choice)}
        />
      }
      onPress={() => onUpdateChoice(choice, { isSelected: !isSelected })}
    />
  );
}

/** The entries of a MatchReview, each with the player that it is taken for. */
export default memo(function ChoiceList({
  choices,
  playerCount,
  onChange,
  onUpdateChoice,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const doubtCount = choices.filter(({ isCertain }) => !isCertain).length;
  const canToggleAll = playerCount > 0 || doubtCount < choices.length;
  const isAllSelected = choices.every(({ isSelected, isCertain }) => isSelected || !isCertain);
  const toggleAll = () =>
    onChange(
      choices.map((choice) => ({
        ...choice,
        isSelected: !isAllSelected && (choice.isCertain || choice.isSelected),
      })),
    );
  const renderRow = useCallback(
    ({ item }) => (
      <ChoiceRow choice={item} onUpdateChoice={onUpdateChoice} onOpenMenu={onOpenMenu} />
    ),
    [onUpdateChoice, onOpenMenu],
  );

  const header = (
    <View style={styles.header}>
      {doubtCount > 0 && (
        <Notice tone="warning" message={t('packs.review.doubts', { doubtCount })} />
      )}
      <View style={styles.selection}>
        <Typography weight={600}>{t('packs.playerCount', { count: playerCount })}</Typography>
        {canToggleAll && (
          <Button
            variant="text"
            label={isAllSelected ? t('packs.review.selectNone') : t('packs.review.selectAll')}
            onPress={toggleAll}
          />
        )}
      </View>
    </View>
  );
  return (
    <PageList
      hasBottomInset={false}
      data={choices}
      keyExtractor={getChoiceKey}
      ListHeaderComponent={header}
      renderItem={renderRow}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
