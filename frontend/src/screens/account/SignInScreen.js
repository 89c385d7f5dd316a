import { PasswordLoginSchema } from '@rookscout/core/contracts/accounts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import EmblemHeading from '../../components/EmblemHeading.js';
import BrandMark from '../../components/BrandMark.js';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import TopBar from '../../components/TopBar.js';
import Typography from '../../components/Typography.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import { useServices } from '../../hooks/useServices.js';
import { selectHasSessionExpired } from '../../store/sessionSlice.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import EmailField from './EmailField.js';
import PasswordField from './PasswordField.js';
import ProviderButton from './ProviderButton.js';
import SubmitButton from './SubmitButton.js';
import { useAccountForm } from './useAccountForm.js';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const styles = useStyles(createStyles);
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const form = useAccountForm({
    schema: PasswordLoginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => account.signIn(credentials).then(closeScreen),
  });

  // The user may have gone back while a slow reply was on its way.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function startCodeFlow(flow) {
    navigation.navigate('EmailCode', { flow, email: form.getValues('email') });
  }

  return (
    <ScreenFrame>
      <TopBar title={t('common.signIn')} onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollContent isForm>
        <EmblemHeading
          emblem={<BrandMark size={56} />}
          title={t('account.welcomeTitle')}
          message={t('account.welcomeMessage')}
        />
        {hasSessionExpired && <Notice tone="warning" message={t('errors.session_expired')} />}
        <EmailField
          control={form.control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
        <SubmitButton form={form} label={t('common.signIn')} />
        <View style={styles.links}>
          <Button
            variant="text"
            label={t('account.flows.register.title')}
            onPress={() => startCodeFlow('register')}
          />
          <Button
            variant="text"
            label={t('account.forgotPassword')}
            onPress={() => startCodeFlow('reset')}
          />
        </View>
        <View style={styles.divider}>
          <View style={styles.dividerLine} />
          <Typography variant="detail" color="muted">
            {t('account.or')}
          </Typography>
          <View style={styles.dividerLine} />
        </View>
        <Button
          variant="outline"
          icon="email-fast-outline"
          label={t('account.flows.signIn.title')}
          onPress={() => startCodeFlow('signIn')}
        />
        <ProviderButton onSignedIn={closeScreen} />
      </ScrollContent>
    </ScreenFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
    divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    dividerLine: { flex: 1, height: 1, backgroundColor: colors.border },
  });
