import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import TopBar from '../../components/TopBar.js';

/** The header while rows are selected. */
export default function SelectionBar({ selection, onSelectAll, onMove, onExport, onDelete }) {
  const { t } = useTranslation();
  const disabled = selection.count === 0;
  return (
    <TopBar title={t('files.selectedCount', { total: selection.count })} onBack={selection.end}>
      <IconButton icon="check-all" label={t('files.selectAll')} onPress={onSelectAll} />
      <IconButton
        icon="folder-move-outline"
        label={t('files.move')}
        disabled={disabled}
        onPress={onMove}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('files.export')}
        disabled={disabled}
        onPress={onExport}
      />
      <IconButton
        icon="delete-outline"
        color="danger"
        label={t('common.delete')}
        disabled={disabled}
        onPress={onDelete}
      />
    </TopBar>
  );
}
