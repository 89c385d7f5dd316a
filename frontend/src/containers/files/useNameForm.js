import { zodResolver } from '@hookform/resolvers/zod';
import { LibraryNameSchema, MAX_NAME_LENGTH } from '@rookscout/core/contracts/library.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';

const NameFormSchema = z.object({ name: LibraryNameSchema });

/** A form for a file's or folder's name, which follows `suggestedName` until the user types. */
export function useNameForm(suggestedName) {
  const { t } = useTranslation();
  const form = useDraftForm(`name:${suggestedName}`, {
    resolver: zodResolver(NameFormSchema),
    values: { name: suggestedName },
    resetOptions: { keepDirtyValues: true },
  });
  const fieldProps = {
    control: form.control,
    name: 'name',
    errorText: t('files.nameInvalid', { max: MAX_NAME_LENGTH }),
    selectTextOnFocus: true,
    enterKeyHint: 'done',
  };
  return { form, fieldProps };
}
