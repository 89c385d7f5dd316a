import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AccessCard from '../components/AccessCard.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';

/** Shows its children to a signed-in user, and `message` with a sign-in button to a guest. */
export default function SignInGate({ icon = 'account-outline', message, isInline, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (isSignedIn) return children;
  return (
    <AccessCard
      icon={icon}
      isInline={isInline}
      title={t('access.guestTitle')}
      message={message}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
