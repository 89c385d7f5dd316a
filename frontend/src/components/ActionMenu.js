import { useState } from 'react';
import { Platform } from 'react-native';
import Dialog from './Dialog.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

/**
 * A menu that closes itself after a choice. Each of `actions` is ListRow props with `onPress`;
 * falsy entries are skipped, and `isSelected` adds a check mark.
 */
export default function ActionMenu({ title, actions, onClose }) {
  const [pendingAction, setPendingAction] = useState(null);

  function runAction(action) {
    onClose();
    // In a task of its own, so that the menu is seen to close at once.
    setTimeout(action.onPress);
  }

  // iOS cannot present another modal or the share sheet until this one has been dismissed.
  const selectAction = Platform.OS === 'ios' ? setPendingAction : runAction;

  return (
    <Dialog
      title={title}
      isFlush
      onClose={onClose}
      visible={pendingAction === null}
      onDismiss={() => pendingAction && runAction(pendingAction)}
    >
      {actions.filter(Boolean).map((action, index) => (
        <ListRow
          key={index}
          trailing={action.isSelected && <Icon name="check" size={20} color="accent" />}
          {...action}
          onPress={() => selectAction(action)}
        />
      ))}
    </Dialog>
  );
}
