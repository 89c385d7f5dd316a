import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { buildAnnotatedGame } from '@rookscout/core/masters/preparation/annotatedLines.js';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import { useSnackbar } from '../../../components/Snackbar.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import { useLibrary } from '../../../hooks/useLibrary.js';
import { useOpenAnalysis } from '../../../hooks/useOpenAnalysis.js';

/** Never a repertoire file, since the saved game holds moves that the user has not prepared. */
async function findOrCreateFile(library, name) {
  const files = await library.listFiles();
  return (
    files.find((file) => file.name === name && !file.repertoireColor) ??
    library.createFile({ name })
  );
}

/** Saves the findings as one annotated game, in one tap. */
export default function SavePreparationButton({ player, userColor, findings, style }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const showSnackbar = useSnackbar();
  const showError = useShowError();
  const openAnalysis = useOpenAnalysis();
  const [isSaving, setIsSaving] = useState(false);

  function buildGame() {
    const { preparedLines, gaps, reachableWeakSpots, likelyLines, weakSpots } =
      findings.describeInSan();
    const lines = findings.repertoire
      ? [...preparedLines, ...gaps, ...reachableWeakSpots]
      : [...likelyLines, ...weakSpots];
    const names = { [userColor]: t('dossier.save.me'), [getOppositeColor(userColor)]: player.name };
    return buildAnnotatedGame(
      lines.map(({ ucis, sentence, evidence }) => ({ ucis, comment: `${sentence} (${evidence})` })),
      {
        Event: t('dossier.save.fileName'),
        Date: format(Date.now(), 'yyyy.MM.dd'),
        White: names.white,
        Black: names.black,
      },
    );
  }

  async function saveGame() {
    const name = t('dossier.save.fileName');
    const file = await findOrCreateFile(library, name);
    const { id } = await library.createGame({ fileId: file.id, game: buildGame() });
    const openGame = () =>
      openAnalysis({
        sequence: { source: 'library', ids: [id], index: 0 },
        orientation: userColor,
      });
    showSnackbar({
      message: t('dossier.save.done', { name }),
      action: { label: t('dossier.save.open'), onPress: openGame },
    });
  }

  function handlePress() {
    setIsSaving(true);
    saveGame()
      .catch(showError)
      .finally(() => setIsSaving(false));
  }

  return (
    <Button
      variant="outline"
      icon="content-save-outline"
      label={t('dossier.save.label')}
      disabled={findings.repertoire === undefined}
      isBusy={isSaving}
      onPress={handlePress}
      style={style}
    />
  );
}
