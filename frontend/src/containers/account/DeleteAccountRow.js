import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';

export default function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      isDestructive
      icon="delete-outline"
      label={t('account.delete')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
