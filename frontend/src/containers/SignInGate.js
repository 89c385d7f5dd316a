import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AccessCard from '../components/AccessCard.js';
import ScrollContent from '../components/ScrollContent.js';
import StatusMessage from '../components/StatusMessage.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';

/**
 * Shows its children to a signed-in user, and `message` with a sign-in button to a guest: as a
 * card if `isInline`, and otherwise in the whole screen, or the whole panel if `isCompact`.
 * A paid feature passes a `title`, since the default one calls it free.
 */
export default function SignInGate({
  icon = 'account-outline',
  title,
  message,
  isInline,
  isCompact,
  ScrollComponent = ScrollContent,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (isSignedIn) return children;

  const action = {
    label: t('common.signIn'),
    variant: 'solid',
    onPress: () => navigation.navigate('SignIn'),
  };
  const promptProps = { icon, title: title ?? t('access.guestTitle'), message, action };
  if (isInline) return <AccessCard isInline {...promptProps} />;
  return (
    <ScrollComponent>
      <StatusMessage isCompact={isCompact} {...promptProps} />
    </ScrollComponent>
  );
}
