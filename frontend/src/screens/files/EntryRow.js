import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import { useFormatters } from '../../i18n/formatters.js';
import { joinDetails } from '../../utils/joinDetails.js';
import SelectionMark from './SelectionMark.js';
import { getSelectableRowProps } from './useSelection.js';

function getEntryIcon({ kind, repertoireColor }) {
  if (kind === 'folder') return 'folder';
  return repertoireColor ? 'book-open-page-variant-outline' : 'file-document-outline';
}

export default function EntryRow({ entry, selection, onOpen, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const detailParts = [
    entry.repertoireColor && t(`files.repertoires.${entry.repertoireColor}`),
    t('common.gameCount', { count: entry.gameCount }),
    // The server's clock, which stamps changes, may be ahead of the device's.
    formatRelativeTime(Math.min(entry.updatedAt, Date.now())),
  ];
  return (
    <ListRow
      testID="entry-row"
      leading={
        selection.isActive ? (
          <SelectionMark isSelected={selection.hasId(entry.id)} />
        ) : (
          <IconTile icon={getEntryIcon(entry)} />
        )
      }
      label={entry.name}
      detail={joinDetails(...detailParts)}
      action={
        !selection.isActive && (
          <IconButton
            icon="dots-vertical"
            color="muted"
            label={t('files.actionsFor', { name: entry.name })}
            onPress={onOpenMenu}
          />
        )
      }
      {...getSelectableRowProps(selection, entry.id, onOpen)}
    />
  );
}
