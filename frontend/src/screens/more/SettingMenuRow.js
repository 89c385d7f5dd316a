import { useState } from 'react';
import ActionMenu from '../../components/ActionMenu.js';
import ListRow from '../../components/ListRow.js';
import { useSetting } from './useSetting.js';

/** Shows the setting `name`, and opens a menu of its `choices`. */
export default function SettingMenuRow({ name, choices, formatChoice, ...listRowProps }) {
  const [value, setValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  const actions = choices.map((choice) => ({
    label: formatChoice(choice),
    isSelected: choice === value,
    onPress: () => setValue(choice),
  }));
  return (
    <>
      <ListRow
        {...listRowProps}
        hasChevron
        value={formatChoice(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu title={listRowProps.label} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
