import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import { SPACING } from '../../theme/metrics.js';

function SaveStatus({ isSaved }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={isSaved ? t('analysis.savedInFile') : t('analysis.savingToFile')}
      style={styles.status}
    >
      <Icon name={isSaved ? 'file-check-outline' : 'file-sync-outline'} size={20} color="muted" />
    </View>
  );
}

/** Undo, save and the menu. A file's game saves itself, so it shows its status instead. */
export default memo(function HeaderActions({ canUndo, saveStatus, controls, onOpenDialog }) {
  const { t } = useTranslation();
  return (
    <>
      {canUndo && (
        <IconButton
          icon="undo"
          isDirectional
          label={t('analysis.undo')}
          onPress={controls.undoEdit}
        />
      )}
      {saveStatus !== 'notInFile' ? (
        <SaveStatus isSaved={saveStatus === 'saved'} />
      ) : (
        <IconButton
          icon="content-save-outline"
          label={t('files.saveToFile')}
          onPress={() => onOpenDialog('save')}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => onOpenDialog('gameMenu')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.tight },
});
