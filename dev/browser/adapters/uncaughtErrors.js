export function createBrowserUncaughtErrors() {
  return {
    subscribe(listener) {
      // ResizeObserver's warnings are error events too, without an error.
      const handleError = ({ error }) => error && listener(error);
      window.addEventListener('error', handleError);
      return () => window.removeEventListener('error', handleError);
    },
  };
}
