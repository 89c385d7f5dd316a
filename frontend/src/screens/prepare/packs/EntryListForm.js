import { EntryMatchBodySchema, MAX_ENTRY_COUNT } from '@rookscout/core/contracts/players.js';
import { parseEntryList } from '@rookscout/core/players/entryList.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button.js';
import ScrollContent from '../../../components/ScrollContent.js';
import TextField from '../../../components/TextField.js';
import Typography from '../../../components/Typography.js';
import QueryError from '../../../containers/QueryError.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import { useServices } from '../../../hooks/useServices.js';
import { useLazyMatchEntriesQuery } from '../../../store/playersApi.js';

const MAX_PACK_NAME_LENGTH = 80;

/** The first step of a new pack. `draft` is `{ name, text }`. */
export default function EntryListForm({ draft, onChange, onMatched }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showError = useShowError();
  const [matchEntries, { isFetching, error }] = useLazyMatchEntriesQuery({
    refetchOnReconnect: false,
  });
  const entries = useMemo(() => parseEntryList(draft.text), [draft.text]);
  const isValid = EntryMatchBodySchema.safeParse({ entries }).success;
  const problem =
    entries.length > MAX_ENTRY_COUNT
      ? t('packs.form.tooMany', { limit: MAX_ENTRY_COUNT })
      : t('packs.form.noNames');
  const setText = (text) => onChange({ ...draft, text });

  async function findPlayers() {
    const { data, isSuccess } = await matchEntries(entries, true);
    if (isSuccess) onMatched(entries.map((entry, index) => ({ entry, ...data.matches[index] })));
  }

  return (
    <ScrollContent isForm>
      <Typography color="secondary">{t('packs.form.introduction')}</Typography>
      <TextField
        label={t('packs.form.name')}
        value={draft.name}
        maxLength={MAX_PACK_NAME_LENGTH}
        onChangeText={(name) => onChange({ ...draft, name })}
      />
      <TextField
        label={t('packs.form.entryList')}
        value={draft.text}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        hint={
          isValid
            ? t('packs.playerCount', { count: entries.length })
            : t('packs.form.entryListHint')
        }
        error={draft.text.trim() && !isValid ? problem : undefined}
        onChangeText={setText}
        inputStyle={styles.entryList}
      />
      <Button
        variant="outline"
        icon="content-paste"
        label={t('packs.form.paste')}
        onPress={() => clipboard.readText().then(setText, showError)}
      />
      <Button
        label={t('packs.form.submit')}
        disabled={!isValid}
        isBusy={isFetching}
        onPress={findPlayers}
      />
      {error && !isFetching && <QueryError isCompact error={error} onRetry={findPlayers} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  entryList: { height: 180, textAlignVertical: 'top' },
});
