// Stands in for a phone's text size setting, in Chromium's device mode. react-native-web reports a
// fontScale of 1 and drops the scaling props of Text, so they are read from React's tree.
import { Dimensions } from 'react-native';

const TEXT_SELECTOR = 'input, textarea, [dir="auto"]';
const SHRINK_FACTOR = 0.95;
const DEFAULT_MINIMUM_FONT_SCALE = 0.3;

/** Returns the props of the Text or TextInput that rendered `element`. */
function getComponentProps(element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
  while (fiber && !fiber.type?.render) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}

function scaleText(element, fontScale) {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    adjustsFontSizeToFit = false,
    minimumFontScale = DEFAULT_MINIMUM_FONT_SCALE,
  } = getComponentProps(element);
  const maxScale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  for (let scale = maxScale; scale >= maxScale * minimumFontScale; scale *= SHRINK_FACTOR) {
    element.style.textSizeAdjust = `${100 * scale}%`;
    if (!adjustsFontSizeToFit || element.scrollWidth <= element.clientWidth) break;
  }
}

export function emulateFontScale(fontScale) {
  const resizeObserver = new ResizeObserver(() => requestAnimationFrame(scaleAllText));
  const observedElements = new WeakSet();

  function scaleAllText() {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      scaleText(element, fontScale);
      if (observedElements.has(element)) continue;
      observedElements.add(element);
      resizeObserver.observe(element);
    }
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
    requestAnimationFrame(scaleAllText);
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleAllText).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
