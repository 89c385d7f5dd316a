// Drives the engine panel.

export const getEngineSwitch = (page) => page.getByRole('switch', { name: 'Engine' });

export const getEngineLines = (page) => page.getByTestId('engine-line');

/** Waits for the first result, and returns the depth that the panel shows. */
export async function readEngineDepth(page) {
  const text = await page.getByTestId('engine-depth').textContent();
  return Number(/\d+/.exec(text)[0]);
}

export function setAppVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
