import { useNavigation } from '@react-navigation/native';
import { getChess960Fen } from '@rookscout/core/chess/chess960.js';
import { useTranslation } from 'react-i18next';
import { pickChess960Number } from '../utils/pickChess960Number.js';
import { useOpenAnalysis } from './useOpenAnalysis.js';

/** The tools that Home and More offer, each as `{ icon, label, onPress }`. */
export function useTools() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openAnalysis = useOpenAnalysis();
  const startChess960 = () =>
    openAnalysis({ fen: getChess960Fen(pickChess960Number()), variant: 'chess960' });
  return [
    { icon: 'plus', label: t('tools.newGame'), onPress: () => navigate('NewGame') },
    { icon: 'dice-5-outline', label: t('tools.chess960'), onPress: startChess960 },
    { icon: 'tray-arrow-down', label: t('tools.import'), onPress: () => navigate('Import') },
    { icon: 'pencil-outline', label: t('tools.editor'), onPress: () => navigate('PositionEditor') },
    { icon: 'puzzle-outline', label: t('tools.puzzles'), onPress: () => navigate('Puzzles') },
    { icon: 'timer-outline', label: t('tools.clock'), onPress: () => navigate('Clock') },
  ];
}
