// Registration, password reset and passwordless sign-in: ask for a code, then enter it.
// Route params: `flow` ('register', 'reset' or 'signIn') and the `email` to start with.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import { useSnackbar } from '../../components/Snackbar.js';
import TopBar from '../../components/TopBar.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import { useDraftState } from '../../hooks/useDraftState.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useServices } from '../../hooks/useServices.js';
import CodeEntryForm from './CodeEntryForm.js';
import CodeRequestForm from './CodeRequestForm.js';

export default function EmailCodeScreen({ navigation, route }) {
  const { flow } = route.params;
  const { t, i18n } = useTranslation();
  const { account } = useServices();
  const showSnackbar = useSnackbar();
  const [email, setEmail] = useDraftState('codeEmail', route.params.email);
  const [password, setPassword] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const fields = flow === 'signIn' ? { email } : { email, password };
  const locale = i18n.language;
  const isAboveSignIn = navigation.getState().routes.some(({ name }) => name === 'SignIn');
  useHardwareBack(isCodeSent, () => setIsCodeSent(false));

  async function requestCode(values) {
    const purpose = flow === 'signIn' ? 'sign_in' : 'set_password';
    await account.requestCode({ email: values.email, purpose, locale });
    setEmail(values.email);
    setPassword(values.password);
    setIsCodeSent(true);
  }

  async function submitCode({ code }) {
    const startSession = flow === 'signIn' ? account.signIn : account.setPasswordWithCode;
    await startSession({ ...fields, code, locale });
    if (flow === 'reset') showSnackbar({ message: t('account.passwordChanged') });
    if (navigation.isFocused()) navigation.pop(isAboveSignIn ? 2 : 1);
  }

  return (
    <ScreenFrame>
      <TopBar title={t(`account.flows.${flow}.title`)} onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollContent isForm>
        {isCodeSent ? (
          <CodeEntryForm
            email={fields.email}
            onSubmit={submitCode}
            onResend={() => requestCode(fields)}
            onChangeEmail={isAboveSignIn ? () => setIsCodeSent(false) : null}
          />
        ) : (
          <CodeRequestForm
            flow={flow}
            defaultValues={fields}
            isEmailFixed={!isAboveSignIn}
            onSubmit={requestCode}
          />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
