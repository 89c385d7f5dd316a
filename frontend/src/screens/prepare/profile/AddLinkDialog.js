import { zodResolver } from '@hookform/resolvers/zod';
import { LINK_SITES, PlayerLinkInputSchema } from '@rookscout/core/contracts/players.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import Dialog from '../../../components/Dialog.js';
import FormField from '../../../components/FormField.js';
import Notice from '../../../components/Notice.js';
import SegmentPicker from '../../../components/SegmentPicker.js';
import { useDraftForm } from '../../../hooks/useDraftForm.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useSingleFlight } from '../../../hooks/useSingleFlight.js';
import { useAddPlayerLinkMutation } from '../../../store/playersApi.js';
import { LINK_SITE_DETAILS } from './linkSites.js';

const SITE_OPTIONS = LINK_SITES.map((site) => ({
  value: site,
  label: LINK_SITE_DETAILS[site].name,
}));

export default function AddLinkDialog({ playerId, onClose }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [addLink, { isLoading, error }] = useAddPlayerLinkMutation();
  const { control, handleSubmit, formState } = useDraftForm('link', {
    resolver: zodResolver(PlayerLinkInputSchema),
    defaultValues: { site: 'lichess', handle: '' },
  });
  const { field: siteField } = useController({ control, name: 'site' });
  const isFide = siteField.value === 'fide';

  const submitLink = useSingleFlight(
    handleSubmit(async (link) => {
      const result = await addLink({ playerId, ...link });
      if (!result.error) onClose();
    }),
  );

  return (
    <Dialog
      title={t('links.add')}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label={t('common.save')} isBusy={isLoading} onPress={submitLink} />}
      onClose={onClose}
    >
      <SegmentPicker
        label={t('links.site')}
        options={SITE_OPTIONS}
        value={siteField.value}
        onChange={siteField.onChange}
      />
      <FormField
        control={control}
        name="handle"
        label={isFide ? t('links.fideId') : t('links.username')}
        errorText={isFide ? t('links.invalidFideId') : t('links.invalidUsername')}
        inputMode={isFide ? 'numeric' : 'text'}
        autoCapitalize="none"
        autoCorrect={false}
        isLtr
        onSubmitEditing={submitLink}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Dialog>
  );
}
