import { FEDERATIONS } from '@rookscout/core/players/federations.js';
import { transliterate } from '@rookscout/core/players/names.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip.js';
import Dialog from '../../../components/Dialog.js';
import ListRow from '../../../components/ListRow.js';
import SearchField from '../../../components/SearchField.js';
import { useFederationName } from '../../../i18n/federationNames.js';
import { SPACING } from '../../../theme/metrics.js';

function FederationDialog({ value, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const getFederationName = useFederationName();
  const [text, setText] = useState('');
  const federations = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return FEDERATIONS.map((code) => ({ code, name: getFederationName(code) })).sort(
      (left, right) => collator.compare(left.name, right.name),
    );
  }, [getFederationName, i18n.language]);
  const searchText = transliterate(text.trim());
  const matches = federations.filter(
    ({ code, name }) =>
      transliterate(`${name} ${code}`).includes(searchText) || name.includes(text),
  );

  return (
    <Dialog title={t('players.search.country')} isFlush onClose={onClose}>
      <SearchField
        label={t('players.search.findCountry')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <ListRow
        label={t('players.filters.all')}
        isSelected={!value}
        onPress={() => onSelect(undefined)}
      />
      {matches.map(({ code, name }) => (
        <ListRow
          key={code}
          label={name}
          value={code}
          isSelected={code === value}
          onPress={() => onSelect(code)}
        />
      ))}
    </Dialog>
  );
}

export default function FederationChip({ value, onChange }) {
  const { t } = useTranslation();
  const getFederationName = useFederationName();
  const [isOpen, setIsOpen] = useState(false);

  function selectFederation(federation) {
    setIsOpen(false);
    onChange(federation);
  }

  return (
    <>
      <Chip
        hasMenu
        label={value ? getFederationName(value) : t('players.search.country')}
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FederationDialog
          value={value}
          onSelect={selectFederation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.small },
});
