// Finds text that the layout cuts, breaks or covers.

// Runs in the page, so it can use nothing from this module.
function inspectTextNodes() {
  const TOLERANCE = 1.5;
  // Chinese may break between any two characters.
  const WORD_PATTERN = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Arabic}\d]{2,}/gu;

  function getLineRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A font's line box is taller than its letters.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 5, width, height * 0.6));
  }

  function intersectRects(first, second) {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const width = Math.min(first.right, second.right) - left;
    const height = Math.min(first.bottom, second.bottom) - top;
    return width > TOLERANCE && height > TOLERANCE ? new DOMRect(left, top, width, height) : null;
  }

  const boxesByElement = new Map([[null, []]]);

  /** Describes `element` and its ancestors, innermost first. */
  function listBoxes(element) {
    if (!boxesByElement.has(element)) {
      const style = getComputedStyle(element);
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const box = { element, style, isPainted, rect: element.getBoundingClientRect() };
      boxesByElement.set(element, [box, ...listBoxes(element.parentElement)]);
    }
    return boxesByElement.get(element);
  }

  function isEllipsised({ boxes }) {
    return boxes.some(
      ({ element, style }) =>
        style.textOverflow === 'ellipsis' &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + parseFloat(style.fontSize) / 2),
    );
  }

  /** Checks one axis of each painted or clipping ancestor, up to the first that scrolls along it. */
  function exceedsAncestor({ boxes, rects }, overflowProperty, startEdge, endEdge) {
    for (const { style, rect, isPainted } of boxes) {
      if (['auto', 'scroll'].includes(style[overflowProperty])) return false;
      if (style[overflowProperty] === 'visible' && !isPainted) continue;
      const isOutside = (line) =>
        line[startEdge] < rect[startEdge] - TOLERANCE || line[endEdge] > rect[endEdge] + TOLERANCE;
      if (rects.some(isOutside)) return true;
    }
    return false;
  }

  function hasBrokenWord({ node }) {
    return [...node.data.matchAll(WORD_PATTERN)].some(({ 0: word, index }) => {
      const rects = getLineRects(node, index, index + word.length);
      return rects.at(-1)?.top > rects[0]?.bottom;
    });
  }

  /** A sheet, the dock or a sticky header covers other text on purpose. */
  function floatsOver(text, otherText) {
    const ownBoxes = text.boxes.filter(({ element }) => !element.contains(otherText.node));
    return ownBoxes.some(({ style }) => ['absolute', 'fixed', 'sticky'].includes(style.position));
  }

  function overlapsText(text, otherText) {
    return (
      text !== otherText &&
      text.visibleRects.some((rect) =>
        otherText.visibleRects.some((otherRect) => intersectRects(rect, otherRect)),
      ) &&
      !floatsOver(text, otherText) &&
      !floatsOver(otherText, text)
    );
  }

  function measureText(node) {
    const boxes = listBoxes(node.parentElement);
    // By word, because the space at the end of a wrapped line hangs outside its box.
    const rects = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      getLineRects(node, index, index + word.length),
    );
    const clipRects = boxes
      .filter((box) => box.style.overflow !== 'visible')
      .map((box) => box.rect);
    const visibleRects = rects
      .map((rect) => clipRects.reduce((rest, clip) => rest && intersectRects(rest, clip), rect))
      .filter(Boolean);
    return { node, boxes, rects, visibleRects };
  }

  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const texts = [...root.querySelectorAll('[dir="auto"], [dir="auto"] span')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
    .map(measureText);

  function findFault(text) {
    if (isEllipsised(text)) return 'ellipsised';
    if (exceedsAncestor(text, 'overflowX', 'left', 'right')) return 'clipped';
    if (exceedsAncestor(text, 'overflowY', 'top', 'bottom')) return 'clipped';
    if (hasBrokenWord(text)) return 'broken word';
    return texts.some((otherText) => overlapsText(text, otherText)) ? 'overlapping' : null;
  }

  return texts.map((text) => ({ text: text.node.data, fault: findFault(text) }));
}

/** Returns `{ text, fault }` for each text of the top screen or dialog. `fault` may be null. */
export const inspectTextLayout = (page) => page.evaluate(inspectTextNodes);
