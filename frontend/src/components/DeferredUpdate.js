import { useTransitionValue } from './useTransitionValue.js';

/**
 * Keeps its previous children until the new ones are rendered, so that the control which changed
 * them responds at once. Their handlers are the previous ones too: put no controlled input inside.
 */
export default function DeferredUpdate({ children }) {
  return useTransitionValue(children);
}
