/** Calls `listener` with the selected value each time that it changes. */
export function watchSelector(store, selectValue, listener) {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
