import { createClubPlayer, toClubPlayerId } from '@rookscout/core/players/player.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import Dialog from '../../../components/Dialog.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Notice from '../../../components/Notice.js';
import Typography from '../../../components/Typography.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../../../theme/layout.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/metrics.js';
import { TextScaleProvider } from '../../../theme/TextScaleContext.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import PageList from '../../../components/PageList.js';
import PlayerRow from '../PlayerRow.js';
import { usePlayerSummary } from '../usePlayerSummary.js';
import QuotaCost from './QuotaCost.js';

const toClubPlayer = (entry) => createClubPlayer(toClubPlayerId(entry.name));

/** Doubtful matches come first, unticked, so that none is saved without the user having seen it. */
function createChoices(matches) {
  return matches
    .map((match, index) => ({
      ...match,
      key: String(index),
      player: match.candidates[0] ?? toClubPlayer(match.entry),
      isSelected: match.isCertain,
    }))
    .sort((left, right) => left.isCertain - right.isCertain);
}

function ChoiceRow({ choice, onToggle, onOpenMenu }) {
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
          onPress={onOpenMenu}
        />
      }
      onPress={onToggle}
    />
  );
}

function CandidateDialog({ choice, onSelect, onClose }) {
  const { entry, candidates } = choice;
  return (
    <Dialog
      title={joinDetails(entry.name, entry.federation, entry.rating)}
      isFlush
      onClose={onClose}
    >
      {[...candidates, toClubPlayer(entry)].map((player) => (
        <PlayerRow key={player.id} player={player} onPress={() => onSelect(player)} />
      ))}
    </Dialog>
  );
}

/** The second step of a new pack: the user confirms who is who, and sees the cost. */
export default function MatchReview({ matches, isSaving, onSave }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bottom } = useContentInsets();
  const { isWide } = useWindowLayout();
  const [choices, setChoices] = useState(() => createChoices(matches));
  const [openChoice, setOpenChoice] = useState(null);
  const selectedChoices = choices.filter(({ isSelected }) => isSelected);
  const players = [...new Map(selectedChoices.map(({ player }) => [player.id, player])).values()];
  const doubtCount = choices.filter(({ isCertain }) => !isCertain).length;
  const isAllSelected = choices.every(({ isSelected, isCertain }) => isSelected || !isCertain);

  const updateChoice = ({ key }, changes) =>
    setChoices(choices.map((choice) => (choice.key === key ? { ...choice, ...changes } : choice)));
  const toggleAll = () =>
    setChoices(
      choices.map((choice) => ({
        ...choice,
        isSelected: !isAllSelected && (choice.isCertain || choice.isSelected),
      })),
    );

  function selectCandidate(player) {
    updateChoice(openChoice, { player, isSelected: true, isCertain: true });
    setOpenChoice(null);
  }

  const header = (
    <View style={styles.header}>
      {doubtCount > 0 && (
        <Notice tone="warning" message={t('packs.review.doubts', { doubtCount })} />
      )}
      <View style={styles.selection}>
        <Typography weight={600}>{t('packs.playerCount', { count: players.length })}</Typography>
        <Button
          variant="text"
          label={isAllSelected ? t('packs.review.selectNone') : t('packs.review.selectAll')}
          onPress={toggleAll}
        />
      </View>
    </View>
  );
  return (
    <>
      <PageList
        hasBottomInset={false}
        data={choices}
        keyExtractor={(choice) => choice.key}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ChoiceRow
            choice={item}
            onToggle={() => updateChoice(item, { isSelected: !item.isSelected })}
            onOpenMenu={() => setOpenChoice(item)}
          />
        )}
      />
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.gap }]}>
        <TextScaleProvider isDense>
          <View style={[styles.footerContent, isWide && styles.footerRow]}>
            <View style={isWide && styles.fill}>
              <QuotaCost players={players} />
            </View>
            <Button
              icon="download"
              label={t('packs.review.save')}
              disabled={players.length === 0}
              isBusy={isSaving}
              onPress={() => onSave(players)}
            />
          </View>
        </TextScaleProvider>
      </View>
      {openChoice && (
        <CandidateDialog
          choice={openChoice}
          onSelect={selectCandidate}
          onClose={() => setOpenChoice(null)}
        />
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
    selection: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    footer: {
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.gap,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    footerRow: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    footerContent: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      gap: SPACING.small,
    },
  });
