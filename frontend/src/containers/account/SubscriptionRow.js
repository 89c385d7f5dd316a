import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow.js';
import { selectSubscriptionStatus } from '../../store/sessionSlice.js';

export default function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSelector(selectSubscriptionStatus);
  return (
    <ListRow
      hasChevron
      icon="crown-outline"
      label={t('subscription.label')}
      value={t(`subscription.statuses.${status}`)}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
