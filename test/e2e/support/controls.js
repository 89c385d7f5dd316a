// Finds controls by the names that a user reads. Of several, the one on top is taken.

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();

export const pressButton = (page, name) => getButton(page, name).click();

/** Chooses from the open menu. A menu runs the action from a timer, so this waits for a later one. */
export async function chooseMenuItem(page, name) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Presses `locator` until `waitForEffect` resolves. */
export async function holdUntil(locator, waitForEffect) {
  await locator.hover();
  await locator.page().mouse.down();
  await waitForEffect();
  await locator.page().mouse.up();
}

/** Returns the names of the other controls, board squares included, that `locator` overlaps. */
export function listOverlappedControls(locator) {
  return locator.evaluate((element) => {
    const box = element.getBoundingClientRect();
    const overlapsBox = ({ left, right, top, bottom }) =>
      left < box.right && right > box.left && top < box.bottom && bottom > box.top;
    return [...document.querySelectorAll('[role="button"], [role="tab"], [role="switch"]')]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter(
        (control) => !element.contains(control) && overlapsBox(control.getBoundingClientRect()),
      )
      .map((control) => control.ariaLabel ?? control.textContent);
  });
}
