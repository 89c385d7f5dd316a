import { useEffect } from 'react';
import { useShowError } from '../hooks/useErrorMessage.js';
import { useServices } from '../hooks/useServices.js';

/** Shows errors from event handlers and timers, which no error boundary receives. */
export default function UncaughtErrorReporter() {
  const { uncaughtErrors } = useServices();
  const showError = useShowError();
  useEffect(() => uncaughtErrors.subscribe(showError), [uncaughtErrors, showError]);
  return null;
}
