import { MAX_SEARCH_TEXT_LENGTH } from '@rookscout/core/contracts/gameSearch.js';
import { memo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import ScrollContent from '../../components/ScrollContent.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import { SPACING } from '../../theme/metrics.js';
import OpeningSuggestions from './OpeningSuggestions.js';
import PositionSummary from './PositionSummary.js';
import SearchFilters from './SearchFilters.js';

const MIN_SUGGESTION_LENGTH = 3;

/** Subscribes to the errors itself, so that a submission does not render the whole form. */
function YearFields({ control, getFieldProps }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const getYearProps = (name) => ({
    ...getFieldProps(name),
    maxLength: 4,
    inputMode: 'numeric',
    style: styles.year,
    errorText:
      errors[name]?.message === 'year_order'
        ? t('gameSearch.yearOrder')
        : t('gameSearch.invalidYear'),
  });
  return (
    <View style={styles.years}>
      <FormField {...getYearProps('fromYear')} rules={{ deps: 'toYear' }} />
      <FormField {...getYearProps('toYear')} />
    </View>
  );
}

/** Takes the result of useGameSearchForm as props. */
export default memo(function GameSearchForm({ control, changeValues, submitForm, orientation }) {
  const { t } = useTranslation();
  const values = useWatch({ control });

  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`gameSearch.fields.${name}`),
    maxLength: MAX_SEARCH_TEXT_LENGTH,
    autoCorrect: false,
    returnKeyType: 'search',
    onSubmitEditing: submitForm,
  });
  const colorOptions = [
    { value: '', label: t('gameSearch.eitherColor') },
    { value: 'white', label: t('colors.white') },
    { value: 'black', label: t('colors.black') },
  ];

  return (
    <ScrollContent isForm>
      {Boolean(values.fen) && <PositionSummary fen={values.fen} orientation={orientation} />}
      <View style={styles.group}>
        <FormField {...getFieldProps('player')} autoCapitalize="words" />
        {Boolean(values.player || values.color) && (
          <SegmentPicker
            label={t('gameSearch.color')}
            options={colorOptions}
            value={values.color}
            onChange={(color) => changeValues({ color })}
          />
        )}
      </View>
      <FormField {...getFieldProps('opponent')} autoCapitalize="words" />
      <View style={styles.group}>
        <FormField {...getFieldProps('opening')} hint={t('gameSearch.openingHint')} />
        {values.opening.length >= MIN_SUGGESTION_LENGTH && (
          <OpeningSuggestions
            text={values.opening}
            onSelect={(opening) => changeValues({ opening })}
          />
        )}
      </View>
      <FormField {...getFieldProps('event')} />
      <YearFields control={control} getFieldProps={getFieldProps} />
      <View style={styles.chips}>
        <SearchFilters criteria={values} onChange={changeValues} />
      </View>
      <Button icon="magnify" label={t('gameSearch.search')} onPress={submitForm} />
    </ScrollContent>
  );
});

const styles = StyleSheet.create({
  group: { gap: SPACING.small },
  years: { flexDirection: 'row', gap: SPACING.gap },
  year: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
