import { zodResolver } from '@hookform/resolvers/zod';
import { setHeaders } from '@rookscout/core/chess/gameEdits.js';
import { createGameDetailsSchema, getGameDetails } from '@rookscout/core/contracts/gameDetails.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import DirectionView from '../../components/DirectionView.js';
import FormField from '../../components/FormField.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';
import { formatResult } from '../../utils/formatResult.js';

const RESULT_OPTIONS = ['1-0', '1/2-1/2', '0-1', '*'].map((result) => ({
  value: result,
  label: formatResult(result),
}));

function mergeHeaders(game, details) {
  const entries = Object.entries({ ...game.headers, ...details });
  return setHeaders(game, Object.fromEntries(entries.filter(([, value]) => value !== '')));
}

/** Edits the game's headers. Closing it saves too; only input that was refused can be discarded. */
export default function GameDetailsDialog({ analysis, game, controls, onClose }) {
  const { t } = useTranslation();
  const fieldStyles = useTextScale().hasLargeText ? stackedStyles : sideBySideStyles;
  const [initialDetails] = useState(() => getGameDetails(game.headers));
  const { control, handleSubmit, formState } = useDraftForm(`details:${analysis.id}`, {
    resolver: zodResolver(createGameDetailsSchema(initialDetails)),
    defaultValues: initialDetails,
  });
  const { isDirty } = formState;
  const hasErrors = Object.keys(formState.errors).length > 0;
  const { field: resultField } = useController({ control, name: 'Result' });

  const submitForm = handleSubmit((details) => {
    if (isDirty) controls.updateGame((current) => mergeHeaders(current, details));
    onClose();
  });

  const renderField = (name, fieldProps) => (
    <FormField
      control={control}
      name={name}
      label={t(`analysis.details.headers.${name}`)}
      errorText={t('analysis.details.textTooLong')}
      autoCorrect={false}
      style={fieldStyles.wideField}
      {...fieldProps}
    />
  );
  const narrowProps = { isLtr: true, style: fieldStyles.narrowField };
  const ratingProps = {
    ...narrowProps,
    inputMode: 'numeric',
    errorText: t('analysis.details.ratingInvalid'),
  };
  const dateProps = {
    ...narrowProps,
    placeholder: t('analysis.details.dateFormat'),
    errorText: t('analysis.details.dateInvalid'),
  };

  return (
    <Dialog
      title={t('analysis.details.title')}
      footer={<Button label={t('common.done')} onPress={submitForm} />}
      hasUnsavedInput={hasErrors}
      onClose={hasErrors ? onClose : submitForm}
    >
      <View style={fieldStyles.row}>
        {renderField('White', { autoCapitalize: 'words' })}
        {renderField('WhiteElo', ratingProps)}
      </View>
      <View style={fieldStyles.row}>
        {renderField('Black', { autoCapitalize: 'words' })}
        {renderField('BlackElo', ratingProps)}
      </View>
      <DirectionView>
        <SegmentPicker
          label={t('analysis.details.headers.Result')}
          options={RESULT_OPTIONS}
          value={resultField.value}
          onChange={resultField.onChange}
        />
      </DirectionView>
      <View style={fieldStyles.row}>
        {renderField('Event')}
        {renderField('Round', narrowProps)}
      </View>
      <View style={fieldStyles.row}>
        {renderField('Site')}
        {renderField('Date', dateProps)}
      </View>
    </Dialog>
  );
}

const sideBySideStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  wideField: { flex: 1 },
  narrowField: { width: 124 },
});

const stackedStyles = StyleSheet.create({
  row: { gap: SPACING.gap },
});
