import { createContext, useContext, useState } from 'react';

const DialogHostContext = createContext(null);

/** Renders the dialogs of controls that a rotation remounts under another parent. */
export default function DialogHost({ children }) {
  const [dialog, setDialog] = useState(null);
  return (
    <DialogHostContext value={setDialog}>
      {children}
      {dialog && <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />}
    </DialogHostContext>
  );
}

/** Returns `openDialog(Component, props)`. The host adds `onClose`, and never updates `props`. */
export function useOpenDialog() {
  const setDialog = useContext(DialogHostContext);
  return (Component, props) => setDialog({ Component, props });
}
