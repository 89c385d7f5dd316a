import { useState } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';

/** Runs one named action at a time, and returns its failure as `errorMessage`. */
export function usePendingAction() {
  const getErrorMessage = useErrorMessage();
  const [{ pendingName, error }, setState] = useState({});

  async function runAction(name, action) {
    if (pendingName) return;
    setState({ pendingName: name });
    try {
      await action();
      setState({});
    } catch (actionError) {
      setState({ error: actionError });
    }
  }

  return { runAction, pendingName, errorMessage: error && getErrorMessage(error) };
}
