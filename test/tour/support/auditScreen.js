import { expectNoSeriousViolations } from '../../e2e/support/accessibilityAudit.js';
import { settleLayout } from './captureScreen.js';

// The last is the one that the tour navigates in.
const APPEARANCES = [
  { width: 1180, height: 820, colorScheme: 'light' },
  { width: 844, height: 390, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
];

/** Runs axe on the open screen in each layout and both colour schemes. */
export async function auditScreen(page, { name }) {
  for (const { colorScheme, ...viewport } of APPEARANCES) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await settleLayout(page);
    await expectNoSeriousViolations(page, `${name}, ${viewport.width} wide, ${colorScheme}`);
  }
}
