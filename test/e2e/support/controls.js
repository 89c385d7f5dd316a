// Finds controls by the names that a user reads. Of several, the one on top is taken.

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();

export const pressButton = (page, name) => getButton(page, name).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Presses `locator` until `waitForEffect` resolves. */
export async function holdUntil(locator, waitForEffect) {
  await locator.hover();
  await locator.page().mouse.down();
  await waitForEffect();
  await locator.page().mouse.up();
}
