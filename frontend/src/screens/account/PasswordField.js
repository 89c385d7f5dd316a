import { MIN_PASSWORD_LENGTH } from '@rookscout/core/contracts/accounts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField.js';
import IconButton from '../../components/IconButton.js';

/** With `isNew`, it states the length rule and lets a password manager suggest a password. */
export default function PasswordField({ isNew = false, ...formFieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthRule = t('account.passwordRule', { length: MIN_PASSWORD_LENGTH });
  return (
    <FormField
      name="password"
      label={t('account.password')}
      hint={isNew ? lengthRule : undefined}
      errorText={isNew ? lengthRule : t('account.passwordRequired')}
      icon="lock-outline"
      isLtr
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={isVisible ? t('account.hidePassword') : t('account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...formFieldProps}
    />
  );
}
