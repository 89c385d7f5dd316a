import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/** A TextField bound to react-hook-form. `errorText` is shown while the field's rules fail. */
export default function FormField({ control, name, rules, errorText, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? (errorText ?? fieldState.error.message) : undefined}
    />
  );
}
