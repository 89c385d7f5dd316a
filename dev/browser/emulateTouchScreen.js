// A finger does not hover, focus a button or place a caret in text. With a mouse, each of those
// also makes the browser lay out screens that are covered.
const HOVER_EVENT_TYPES = [
  'mouseover',
  'mouseout',
  'pointerover',
  'pointerout',
  'pointerenter',
  'pointerleave',
];

function ignoreHover(event) {
  if (event.pointerType !== 'touch' && event.buttons === 0) event.stopPropagation();
}

function clearFocus(event) {
  const isSelectable = getComputedStyle(event.target).userSelect === 'text';
  if (isSelectable || event.target.closest('input, textarea')) return;
  event.preventDefault();
  document.activeElement.blur();
  getSelection().removeAllRanges();
}

/** After a tap, the browser clicks whatever has since appeared under the finger. A phone does not. */
function ignoreClicksOnNewElements() {
  let pressedElement = null;
  const recordPress = ({ target }) => (pressedElement = target);
  const filterClick = (event) => {
    const isRelated =
      event.target.contains(pressedElement) || pressedElement?.contains(event.target);
    if (event.pointerType === 'touch' && !isRelated) event.stopPropagation();
  };
  window.addEventListener('pointerdown', recordPress, true);
  window.addEventListener('click', filterClick, true);
}

export function emulateTouchScreen() {
  for (const type of HOVER_EVENT_TYPES) window.addEventListener(type, ignoreHover, true);
  window.addEventListener('mousedown', clearFocus);
  ignoreClicksOnNewElements();
}
