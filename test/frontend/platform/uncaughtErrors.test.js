import { createNativeUncaughtErrors } from '../../../frontend/src/services/native/uncaughtErrors.js';

function createErrorUtils() {
  const fatalFlags = [];
  let handler = (_error, isFatal) => fatalFlags.push(isFatal);
  return {
    fatalFlags,
    getGlobalHandler: () => handler,
    setGlobalHandler: (nextHandler) => (handler = nextHandler),
    reportFatalError: (error) => handler(error, true),
  };
}

test('a fatal error reaches the listener, and is logged as not fatal', () => {
  const errorUtils = createErrorUtils();
  const messages = [];
  createNativeUncaughtErrors(errorUtils).subscribe(({ message }) => messages.push(message));
  errorUtils.reportFatalError(new Error('onPress failed'));
  expect(messages).toEqual(['onPress failed']);
  expect(errorUtils.fatalFlags).toEqual([false]);
});

test('an error is fatal again once nothing can show it', () => {
  const errorUtils = createErrorUtils();
  const unsubscribe = createNativeUncaughtErrors(errorUtils).subscribe(() => {});
  unsubscribe();
  errorUtils.reportFatalError(new Error('onPress failed'));
  expect(errorUtils.fatalFlags).toEqual([true]);
});
