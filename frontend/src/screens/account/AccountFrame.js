import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import TopBar from '../../components/TopBar.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import SignInGate from '../../containers/SignInGate.js';
import { selectUser } from '../../store/sessionSlice.js';

/** A form screen about the signed-in user, whom it passes to `children`. */
export default function AccountFrame({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  return (
    <ScreenFrame>
      <TopBar title={title} onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollContent isForm>
        <SignInGate isInline message={t('home.guestMessage')}>
          {user && children(user)}
        </SignInGate>
      </ScrollContent>
    </ScreenFrame>
  );
}
