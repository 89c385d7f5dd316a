import { zodResolver } from '@hookform/resolvers/zod';
import { PasswordLoginSchema } from '@rookscout/core/contracts/accounts.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import TopBar from '../../components/TopBar.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { signInWithPassword } from '../../store/sessionSlice.js';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(PasswordLoginSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async (credentials) => {
    try {
      await dispatch(signInWithPassword(credentials));
      navigation.goBack();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <ScreenFrame>
      <TopBar title={t('common.signIn')} onBack={navigation.goBack} />
      <ScrollContent isForm>
        <FormField
          control={control}
          name="email"
          label={t('account.email')}
          errorText={t('account.emailInvalid')}
          isLtr
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="password"
          label={t('account.password')}
          errorText={t('account.passwordRequired')}
          isLtr
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        {formState.errors.root && <Notice tone="danger" message={formState.errors.root.message} />}
        <Button label={t('common.signIn')} isBusy={formState.isSubmitting} onPress={submitForm} />
      </ScrollContent>
    </ScreenFrame>
  );
}
