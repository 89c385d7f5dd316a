import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Soft, so that one run reports every screen. */
export async function expectNoSeriousViolations(page, screenName) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The default mode, which is for cross-origin frames, opens a further page for each audit.
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, screenName).toEqual([]);
}
