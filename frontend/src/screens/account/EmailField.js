import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField.js';

export default function EmailField(formFieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('account.email')}
      errorText={t('account.emailInvalid')}
      icon="email-outline"
      isLtr
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...formFieldProps}
    />
  );
}
