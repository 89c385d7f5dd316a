import { zodResolver } from '@hookform/resolvers/zod';
import { formatTimeControl, PRESET_CONTROLS } from '@rookscout/core/clock/timeControls.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Chip from '../../components/Chip.js';
import Dialog from '../../components/Dialog.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import {
  removeCustomControl,
  saveCustomControl,
  selectChessClock,
} from '../../store/chessClockSlice.js';
import { SPACING } from '../../theme/metrics.js';
import TimeControlForm from './TimeControlForm.js';
import { TimeControlFormSchema, toFormValues } from './timeControlSchema.js';

function TimeControlList({ currentControl, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { customControls } = useSelector(selectChessClock);

  const getOptionProps = (control) => ({
    label: t('clock.controlText', { text: formatTimeControl(control) }),
    isSelected: formatTimeControl(control) === formatTimeControl(currentControl),
    onPress: () => onSelect(control),
  });

  return (
    <>
      {Object.entries(PRESET_CONTROLS).map(([speed, controls]) => (
        <Section key={speed} title={t(`speeds.${speed}`)} style={styles.presetSection}>
          <View style={styles.chips}>
            {controls.map((control) => (
              <Chip key={formatTimeControl(control)} {...getOptionProps(control)} />
            ))}
          </View>
        </Section>
      ))}
      {customControls.length > 0 && (
        <Section title={t('clock.savedControls')}>
          <Card isFlush>
            {customControls.map((control) => (
              <ListRow
                key={formatTimeControl(control)}
                {...getOptionProps(control)}
                action={
                  <IconButton
                    icon="trash-can-outline"
                    color="muted"
                    label={t('common.delete')}
                    onPress={() => dispatch(removeCustomControl(control))}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export default function TimeControlDialog({ currentControl, isGameInProgress, onSelect, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const form = useDraftForm('timeControl', {
    resolver: zodResolver(TimeControlFormSchema),
    defaultValues: toFormValues(currentControl),
  });
  const { isDirty } = form.formState;

  function selectControl(control) {
    onSelect(control);
    onClose();
  }

  function saveControl(control) {
    dispatch(saveCustomControl(control));
    selectControl(control);
  }

  const footer = isEditing ? (
    <Button label={t('common.save')} onPress={form.handleSubmit(saveControl)} />
  ) : (
    <Button
      variant="tonal"
      icon="pencil-outline"
      label={t('clock.custom')}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <Dialog
      title={t('clock.timeControl')}
      footer={footer}
      hasUnsavedInput={isEditing && isDirty}
      onClose={onClose}
    >
      {isGameInProgress && <Notice tone="warning" message={t('clock.resetMessage')} />}
      {isEditing ? (
        <TimeControlForm form={form} />
      ) : (
        <TimeControlList currentControl={currentControl} onSelect={selectControl} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  presetSection: { gap: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
