import { IMPORT_ENCODINGS, MAX_IMPORT_GAME_COUNT } from '@rookscout/core/contracts/library.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import MenuChip from '../../components/MenuChip.js';
import TextField from '../../components/TextField.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const SAMPLE_RADIUS = 20;

/** Returns the text around the first character that the choice of encoding affects. */
function findEncodingSample(text) {
  const index = text.search(NON_ASCII_PATTERN);
  if (index === -1) return '';
  const before = text
    .slice(Math.max(0, index - SAMPLE_RADIUS), index)
    .split(/[\r\n"{]/)
    .at(-1);
  const [after] = text.slice(index, index + 2 * SAMPLE_RADIUS).split(/[\r\n"}]/);
  return before + after;
}

function EncodingPicker({ text, encoding, onChange }) {
  const { t } = useTranslation();
  const sample = useMemo(() => findEncodingSample(text), [text]);
  const options = [
    { value: undefined, label: t('import.automaticEncoding') },
    ...IMPORT_ENCODINGS.map((name) => ({ value: name, label: t(`import.encodings.${name}`) })),
  ];
  return (
    <View style={styles.encoding}>
      <MenuChip
        label={t('import.encoding')}
        options={options}
        value={encoding}
        onChange={onChange}
      />
      <Typography
        testID="encoding-sample"
        variant="detail"
        color="secondary"
        numberOfLines={1}
        style={styles.sample}
      >
        {sample}
      </Typography>
    </View>
  );
}

/** Gives an import job its `source`: text, the clipboard or a file. */
export default function SourcePicker({ job, source }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { kind, name, text, bytes, encoding } = source;

  if (kind !== 'typed') {
    return (
      <Card isFlush>
        <ListRow
          leading={<IconTile icon={kind === 'file' ? 'file-document-outline' : 'content-paste'} />}
          label={name ?? t('import.pastedText')}
          detail={formatBytes((bytes ?? text).length)}
          action={
            <IconButton
              icon="close"
              color="muted"
              label={t('common.clear')}
              onPress={() => job.setText('')}
            />
          }
        />
        {kind === 'file' && (
          <EncodingPicker text={text} encoding={encoding} onChange={job.setEncoding} />
        )}
      </Card>
    );
  }
  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="folder-open-outline"
          label={t('import.chooseFile')}
          onPress={job.pickFile}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="content-paste"
          label={t('import.paste')}
          onPress={job.pasteClipboard}
          style={styles.button}
        />
      </View>
      <TextField
        label={t('import.textLabel')}
        hint={text === '' && t('import.textHint', { max: MAX_IMPORT_GAME_COUNT })}
        placeholder="1. e4 e5 2. Nf3"
        multiline
        isLtr
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={job.setText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
  encoding: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.small,
  },
  sample: { flexShrink: 1 },
});
