import { useTranslation } from 'react-i18next';
import { MAX_DENSE_FONT_SCALE } from '../theme/TextScaleContext.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

export default function SearchField({ label, value, onChangeText, ...textFieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
}
