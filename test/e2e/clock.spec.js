import { expect, test } from './support/fixtures.js';

function getFace(page, colorName) {
  return page.getByRole('button', { name: new RegExp(`^${colorName}, `) });
}

async function openCustomForm(page) {
  await page.getByRole('button', { name: 'Time control', exact: true }).click();
  await page.getByRole('button', { name: 'Custom time control' }).click();
}

async function saveCustomControl(page, valuesByLabel) {
  await openCustomForm(page);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.getByRole('button', { name: 'Save' }).click();
}

function setElapsedSeconds(page, seconds) {
  return page.clock.setFixedTime(Date.UTC(2026, 2, 14, 12, 0, seconds));
}

test.beforeEach(async ({ app }) => {
  await setElapsedSeconds(app.page, 0);
  await app.open();
  await app.page.getByRole('button', { name: 'Clock' }).click();
});

test('restarting with a longer control leaves no earlier flag pending', async ({
  app: { page },
}) => {
  await saveCustomControl(page, { Minutes: '0', Seconds: '20' });
  await getFace(page, 'Black').click();
  await setElapsedSeconds(page, 3);
  await saveCustomControl(page, { Minutes: '5', Seconds: '0', 'Increment (s)': '2' });
  await getFace(page, 'Black').click();
  await setElapsedSeconds(page, 28);
  await getFace(page, 'White').click();
  await expect(getFace(page, 'White')).toHaveAccessibleName('White, 4:37');
  await expect(getFace(page, 'Black')).toHaveAccessibleName('Black, 5:00');
});

test('each side can have its own time', async ({ app: { page } }) => {
  await openCustomForm(page);
  await page.getByRole('switch', { name: 'Same time for both' }).click();
  await page.getByRole('group', { name: 'Black' }).getByLabel('Minutes').fill('1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getFace(page, 'White')).toContainText('5:00');
  await expect(getFace(page, 'Black')).toContainText('1:00');
});

test('Black’s own time survives switching “Same time for both” on and off', async ({
  app: { page },
}) => {
  const equalSidesSwitch = page.getByRole('switch', { name: 'Same time for both' });
  const blackMinutes = page.getByRole('group', { name: 'Black' }).getByLabel('Minutes');
  await openCustomForm(page);
  await equalSidesSwitch.click();
  await blackMinutes.fill('7');
  await equalSidesSwitch.click();
  await equalSidesSwitch.click();
  await expect(blackMinutes).toHaveValue('7');
});

test('a base time of zero is refused beside its field', async ({ app: { page } }) => {
  await saveCustomControl(page, { Minutes: '0' });
  await expect(page.getByRole('alert')).toHaveText('Set at least one second.');
});

test('the flag falls while the app is closed', async ({ app: { page } }) => {
  await getFace(page, 'Black').click();
  await page.reload();
  await setElapsedSeconds(page, 301);
  await page.getByRole('button', { name: 'Clock' }).click();
  await expect(getFace(page, 'White')).toHaveAccessibleName('White, 0.0, Out of time');
});

test('cancelling a reset keeps the times', async ({ app: { page } }) => {
  await getFace(page, 'Black').click();
  await setElapsedSeconds(page, 10);
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(getFace(page, 'White')).toHaveAccessibleName('White, 4:50, Paused');
});

test.describe('sound', () => {
  const countTones = (page) => page.evaluate(() => window.toneCount);

  async function runUntil(page, seconds, expectedName) {
    await setElapsedSeconds(page, seconds);
    await expect(getFace(page, 'White')).toHaveAccessibleName(expectedName);
  }

  test.beforeEach(async ({ app: { page } }) => {
    await page.evaluate(() => {
      const { start } = OscillatorNode.prototype;
      window.toneCount = 0;
      OscillatorNode.prototype.start = function startCountedTone(time) {
        window.toneCount++;
        start.call(this, time);
      };
    });
    await saveCustomControl(page, { Minutes: '1', 'Increment (s)': '3' });
    await getFace(page, 'Black').click();
  });

  test('low time sounds once, however often it returns, and then the flag', async ({
    app: { page },
  }) => {
    await runUntil(page, 55, 'White, 5.0');
    await expect.poll(() => countTones(page)).toBe(2);
    await getFace(page, 'White').click();
    await getFace(page, 'Black').click();
    await runUntil(page, 59, 'White, 4.0');
    await runUntil(page, 63, 'White, 0.0, Out of time');

    await expect.poll(() => countTones(page)).toBe(5);
  });

  test('a muted clock stays silent', async ({ app: { page } }) => {
    await page.getByRole('button', { name: 'Turn sound off' }).click();
    await runUntil(page, 55, 'White, 5.0');
    await runUntil(page, 60, 'White, 0.0, Out of time');

    expect(await countTones(page)).toBe(0);
  });
});
