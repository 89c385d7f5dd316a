// The `tour` fixture drives the app by translation key, so that one script serves every language.
import path from 'node:path';
import { SEED_STEPS } from '../../../dev/server/seedSteps.js';
import { test as baseTest } from '../../e2e/support/fixtures.js';
import { auditScreen } from './auditScreen.js';
import { captureScreen } from './captureScreen.js';
import { loadTranslations } from './translations.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../build/tour');

function createTourDriver(app, { locale, fontScale, outputDirectory, inspectScreen }) {
  const { page } = app;
  const translations = loadTranslations(locale);

  const getControl = (role, key, isExact = true) =>
    page
      .getByRole(role, { name: translations.createPattern(key, { isExact }) })
      .filter({ visible: true })
      .last();
  const getText = (key) =>
    page.getByText(translations.createPattern(key)).filter({ visible: true }).last();
  const getElement = (testId) => page.getByTestId(testId).filter({ visible: true }).first();
  const pressButton = (key) => getControl('button', key).click();
  /** For a row, whose name goes on with its detail or value. */
  const pressRow = (key) => getControl('button', key, false).click();
  const fillField = (key, text) => getControl('textbox', key).fill(text);

  /** Captures the open screen once `content`, a locator, is visible. */
  async function captureStop(name, content = page.getByRole('heading').last()) {
    await content.waitFor();
    await inspectScreen(page, { name, translations, outputDirectory });
  }

  return {
    getControl,
    getText,
    getElement,
    pressButton,
    pressRow,
    fillField,
    captureStop,
    openApp: (user) => app.open({ user, fontScale, settings: { locale } }),
    openTab: (key) => getControl('tab', key).click(),
    goBack: () => pressButton('common.back'),

    /** Captures the open dialog, and closes it. */
    async captureDialog(name) {
      await captureStop(name, page.getByRole('dialog'));
      await pressButton('common.close');
    },

    async chooseMenuAction(key) {
      await pressButton('common.moreActions');
      await pressRow(key);
    },

    async pasteAnalysis(text) {
      await pressButton('analysis.paste.title');
      await fillField('analysis.paste.label', text);
      await pressButton('analysis.paste.open');
    },
  };
}

export const test = baseTest.extend({
  appLocale: ['en', { option: true }],
  fontScale: [1, { option: true }],
  isAudit: [false, { option: true }],
  serverOptions: [{ seed: SEED_STEPS.map(({ name }) => name) }, { scope: 'worker' }],

  tour: ({ app, appLocale, fontScale, isAudit }, use, { project }) => {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, project.name);
    const inspectScreen = isAudit ? auditScreen : captureScreen;
    return use(
      createTourDriver(app, { locale: appLocale, fontScale, outputDirectory, inspectScreen }),
    );
  },
});
