import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The tools that Home and More offer, each as `{ icon, label, onPress }`. */
export function useTools() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return [
    { icon: 'plus', label: t('tools.newGame'), onPress: () => navigate('NewGame') },
    { icon: 'dice-5-outline', label: t('tools.chess960'), onPress: () => navigate('NewGame') },
    { icon: 'tray-arrow-down', label: t('tools.import'), onPress: () => navigate('Import') },
    { icon: 'pencil-outline', label: t('tools.editor'), onPress: () => navigate('PositionEditor') },
    { icon: 'puzzle-outline', label: t('tools.puzzles'), onPress: () => navigate('Puzzles') },
    { icon: 'timer-outline', label: t('tools.clock'), onPress: () => navigate('Clock') },
  ];
}
