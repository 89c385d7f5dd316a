// Resizes the open screen through the six window sizes, saving a picture and checking each.
import path from 'node:path';
import { expect } from '@playwright/test';
import { inspectTextLayout } from '../../e2e/support/textLayout.js';

// `insets` are the system bars and the notch. The last size is the one that the tour navigates in.
const VIEWPORTS = [
  { width: 360, height: 640, insets: { top: 24 } },
  { width: 640, height: 360, insets: { top: 24 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const QUIET_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 20;

// Runs in the page. A running clock or engine never stops changing it, hence `maxFrameCount`.
async function waitForLayout({ quietFrameCount, maxFrameCount }) {
  let remainingCount = quietFrameCount;
  const observer = new MutationObserver(() => (remainingCount = quietFrameCount));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let index = 0; index < maxFrameCount && remainingCount > 0; index++, remainingCount--) {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    // React renders a transition over several frames before it changes the page.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
    // The safe area library learns of new insets through a CSS transition.
    if (document.getAnimations().some((animation) => animation instanceof CSSTransition)) {
      remainingCount = quietFrameCount;
    }
  }
  observer.disconnect();
}

export function settleLayout(page) {
  return page.evaluate(waitForLayout, {
    quietFrameCount: QUIET_FRAME_COUNT,
    maxFrameCount: MAX_FRAME_COUNT,
  });
}

// Runs in the page. Returns what a user would miss after turning the device.
function readScreenState() {
  const selector =
    'input, textarea, [role="dialog"], [aria-checked="true"], [aria-selected="true"], [data-testid="current-move"], [data-testid="promotion-q"]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility())
    .map((element) => element.value || element.ariaLabel || element.textContent);
}

// Runs in the page. From either side, a1 and h8 are in the bottom left and top right corners.
function hasMirroredBoard() {
  return [...document.querySelectorAll('[data-testid="board"]')].some((board) => {
    const [a1, h8] = ['a1', 'h8'].map((square) =>
      board.querySelector(`[data-testid="square-${square}"]`)?.getBoundingClientRect(),
    );
    return a1 && (a1.x - h8.x) * (a1.y - h8.y) > 0;
  });
}

/** Names, addresses and lines of moves may be shortened or broken. Labels and numbers may not. */
async function listFaults(page, translations) {
  const faults = (await page.evaluate(hasMirroredBoard)) ? ['mirrored board'] : [];
  for (const { text, fault } of await inspectTextLayout(page)) {
    if (translations.isUntranslated(text)) faults.push(`untranslated: ${text}`);
    if (!fault) continue;
    const isUserContent = /\p{L}/u.test(text) && !translations.isInterfaceText(text);
    const isAllowed = isUserContent && ['ellipsised', 'broken word'].includes(fault);
    if (!isAllowed) faults.push(`${fault}: ${text}`);
  }
  return [...new Set(faults)];
}

/** Its assertions are soft, so that one run reports every screen. */
export async function captureScreen(page, { name, translations, outputDirectory }) {
  await settleLayout(page);
  const initialState = await page.evaluate(readScreenState);
  const faults = [];
  const cdpSession = await page.context().newCDPSession(page);
  for (const { insets, ...viewport } of VIEWPORTS) {
    const size = `${viewport.width}x${viewport.height}`;
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await settleLayout(page);
    await page.screenshot({
      path: path.join(outputDirectory, size, `${name}.jpg`),
      caret: 'initial',
    });
    faults.push(...(await listFaults(page, translations)).map((fault) => `${size} ${fault}`));
  }
  expect.soft(faults, `layout of ${name}`).toEqual([]);
  expect
    .soft(await page.evaluate(readScreenState), `state of ${name}`)
    .toEqual(expect.arrayContaining(initialState));
}
