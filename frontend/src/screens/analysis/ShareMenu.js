import { formatStandaloneFen } from '@rookscout/core/chess/fenValidation.js';
import { getNode } from '@rookscout/core/chess/game.js';
import { writePortablePgn } from '@rookscout/core/chess/pgnWriter.js';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useSharePgn } from '../../hooks/useSharePgn.js';
import { formatGameTitle } from '../../utils/formatGameTitle.js';

export default function ShareMenu({ analysis, game, nodeId, onOpenDialog, onClose }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const sharePgn = useSharePgn();
  const actions = [
    {
      icon: 'share-variant-outline',
      label: t('analysis.sharePgn'),
      onPress: () =>
        sharePgn(formatGameTitle(game.headers) || t('analysis.title'), [writePortablePgn(game)]),
    },
    {
      icon: 'content-copy',
      label: t('analysis.copyPgn'),
      onPress: () => copyText(writePortablePgn(game)),
    },
    {
      icon: 'checkerboard',
      label: t('analysis.copyFen'),
      onPress: () => copyText(formatStandaloneFen(getNode(game, nodeId).fen)),
    },
    analysis.libraryGame && {
      icon: 'content-save-plus-outline',
      label: t('analysis.saveCopy'),
      onPress: () => onOpenDialog('saveCopy'),
    },
  ];
  return <ActionMenu title={t('analysis.shareOrCopy')} actions={actions} onClose={onClose} />;
}
