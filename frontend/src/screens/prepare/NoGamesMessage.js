import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StatusMessage from '../../components/StatusMessage.js';

/** For a player who is in neither the master games nor the user's files. */
export default function NoGamesMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon="file-search-outline"
      title={t('players.noGames.title')}
      message={t('players.noGames.message')}
      action={{
        label: t('players.noGames.import'),
        icon: 'tray-arrow-down',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
