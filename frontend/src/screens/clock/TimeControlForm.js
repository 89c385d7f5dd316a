import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import FormField from '../../components/FormField.js';
import Section from '../../components/Section.js';
import ToggleRow from '../../components/ToggleRow.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';
import { FIELD_RANGES, PERIOD_FIELDS, SIDE_FIELDS } from './timeControlSchema.js';

function FieldGroup({ control, title, groupName, fieldNames }) {
  const { t } = useTranslation();
  const { hasVeryLargeText } = useTextScale();
  const groupErrors = useFormState({ control }).errors[groupName];
  return (
    <Section title={title}>
      <View role="group" aria-label={title} style={styles.fields}>
        {fieldNames.map((name) => (
          <FormField
            key={name}
            control={control}
            name={`${groupName}.${name}`}
            label={t(`clock.fields.${name}`)}
            errorText={
              groupErrors?.[name]?.type === 'custom'
                ? t('clock.baseTimeRequired')
                : t('common.integerRange', FIELD_RANGES[name])
            }
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            style={[styles.field, hasVeryLargeText && styles.fullWidth]}
          />
        ))}
      </View>
    </Section>
  );
}

/** The fields of a custom control. `form` is a useForm result for TimeControlFormSchema. */
export default function TimeControlForm({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation();
  const [hasEqualSides, hasSecondPeriod] = useWatch({
    control,
    name: ['hasEqualSides', 'hasSecondPeriod'],
  });

  const wereBlackFieldsShownRef = useRef(!hasEqualSides);
  const changeValue = (name, value) => setValue(name, value, { shouldDirty: true });

  function setHasEqualSides(value) {
    if (!wereBlackFieldsShownRef.current) changeValue('black', { ...getValues('white') });
    wereBlackFieldsShownRef.current = true;
    changeValue('hasEqualSides', value);
  }

  return (
    <>
      <FieldGroup
        control={control}
        title={hasEqualSides ? t('clock.bothPlayers') : t('colors.white')}
        groupName="white"
        fieldNames={SIDE_FIELDS}
      />
      {!hasEqualSides && (
        <FieldGroup
          control={control}
          title={t('colors.black')}
          groupName="black"
          fieldNames={SIDE_FIELDS}
        />
      )}
      {hasSecondPeriod && (
        <FieldGroup
          control={control}
          title={t('clock.secondPeriod')}
          groupName="secondPeriod"
          fieldNames={PERIOD_FIELDS}
        />
      )}
      <Card isFlush>
        <ToggleRow
          label={t('clock.equalSides')}
          value={hasEqualSides}
          onValueChange={setHasEqualSides}
        />
        <ToggleRow
          label={t('clock.secondPeriod')}
          value={hasSecondPeriod}
          onValueChange={(value) => changeValue('hasSecondPeriod', value)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  field: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
