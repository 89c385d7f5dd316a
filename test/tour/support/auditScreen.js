import { expectNoSeriousViolations } from '../../e2e/support/accessibilityAudit.js';
import { settleLayout } from './captureScreen.js';

/** Runs axe on the open screen in both colour schemes. */
export async function auditScreen(page, { name }) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settleLayout(page);
    await expectNoSeriousViolations(page, `${name}, ${colorScheme}`);
  }
}
