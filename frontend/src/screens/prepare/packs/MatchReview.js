import { createClubPlayer, toClubPlayerId } from '@rookscout/core/players/player.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Button from '../../../components/Button.js';
import Dialog from '../../../components/Dialog.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../../../theme/layout.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/metrics.js';
import { TextScaleProvider } from '../../../theme/TextScaleContext.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import PlayerRow from '../PlayerRow.js';
import ChoiceList from './ChoiceList.js';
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

  const updateChoice = useLatestCallback(({ key }, changes) =>
    setChoices(choices.map((choice) => (choice.key === key ? { ...choice, ...changes } : choice))),
  );

  function selectCandidate(player) {
    updateChoice(openChoice, { player, isSelected: true, isCertain: true });
    setOpenChoice(null);
  }

  return (
    <>
      <ChoiceList
        choices={choices}
        playerCount={players.length}
        onChange={setChoices}
        onUpdateChoice={updateChoice}
        onOpenMenu={setOpenChoice}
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
