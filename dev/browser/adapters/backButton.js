// The browser's Back acts as Android's: on an open dialog, else on the newest listener, else on
// the navigator. When none of them takes it, the page is left.
const HISTORY_STATE = 'app';

function closeTopDialog() {
  // react-native-web's Modal calls onRequestClose for this key.
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
}

export function createBrowserBackButton(navigationRef) {
  const listeners = new Set();

  function findHandler() {
    if (document.querySelector('[aria-modal="true"]')) return closeTopDialog;
    if (listeners.size > 0) return [...listeners].at(-1);
    return navigationRef.canGoBack() ? navigationRef.goBack : null;
  }

  if (history.state !== HISTORY_STATE) history.pushState(HISTORY_STATE, '');
  window.addEventListener('popstate', ({ state }) => {
    if (state === HISTORY_STATE) return;
    const handleBack = findHandler();
    if (handleBack === null) {
      history.back();
      return;
    }
    history.pushState(HISTORY_STATE, '');
    handleBack();
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
