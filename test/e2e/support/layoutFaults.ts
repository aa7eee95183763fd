// These functions run inside the page, so they can refer to nothing outside themselves.

/** Enlarges text as a phone's font setting does. A `scale` of 1 restores it. */
export function scaleText(scale: number) {
  document.getElementById('scaled-text')?.remove();
  if (scale === 1) return;

  // On a phone, icons, card faces and the cells of grids keep (nearly) their size.
  const fixedSizeSelector = [
    'svg, [role="img"], [style*="feather"]',
    '[aria-label^="Board card"], [aria-label^="Dead card"]',
    ...['Card keypad', 'Starting hands', 'Hard totals', 'Soft totals', 'Pairs'].map(
      (name) => `[role="group"][aria-label="${name}"]`,
    ),
  ].join();
  const elements = [...document.querySelectorAll<HTMLElement>('#root *')].filter(
    (element) =>
      !element.closest(fixedSizeSelector) &&
      [...element.childNodes].some((node) => node instanceof Text),
  );
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  elements.forEach((element, index) => (element.dataset.textIndex = String(index)));
  const style = document.createElement('style');
  document.head.append(Object.assign(style, { id: 'scaled-text', textContent: rules.join('') }));
}

/** Describes each word that is split, cut off or outside its box, and each unreachable control. */
export function listLayoutFaults() {
  const TOLERANCE_PX = 1;
  const faults = new Set<string>();

  function isShown(element: Element) {
    return element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert], svg');
  }

  /** True if `box` leaves a control, a border or a clipping view, with no scrolling or ellipsis. */
  function isOverflowing(box: DOMRect, element: Element) {
    let [canExceedX, canExceedY] = [false, false];
    // The box of a line of text is taller than its glyphs.
    const verticalTolerance = box.height / 4;
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      canExceedX ||= /auto|scroll/.test(style.overflowX) || style.textOverflow === 'ellipsis';
      canExceedY ||= /auto|scroll/.test(style.overflowY) || style.webkitLineClamp !== 'none';
      const isBoundary =
        style.overflow !== 'visible' ||
        style.borderLeftWidth !== '0px' ||
        parent.matches('[tabindex]');
      if (!isBoundary) continue;
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      if (!canExceedX && Math.max(left - box.left, box.right - right) > TOLERANCE_PX) return true;
      if (!canExceedY && Math.max(top - box.top, box.bottom - bottom) > verticalTolerance)
        return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (!isShown(element)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      const description = `"${word}" in "${node.data.slice(0, 30)}"`;
      if (lineCount > 1) faults.add(`${description} is split`);
      else if (isOverflowing(range.getBoundingClientRect(), element))
        faults.add(`${description} overflows`);
    }
  }

  for (const control of document.querySelectorAll('[role][tabindex="0"], input')) {
    if (isShown(control) && isOverflowing(control.getBoundingClientRect(), control.parentElement!))
      faults.add(`The control "${control.ariaLabel ?? control.textContent}" overflows`);
  }

  const sheetFrame = document.querySelector('[role="dialog"] [role="heading"]')?.parentElement
    ?.parentElement;
  if (
    sheetFrame &&
    Math.abs(sheetFrame.getBoundingClientRect().bottom - innerHeight) > TOLERANCE_PX
  )
    faults.add('The sheet does not end at the bottom edge');
  return [...faults];
}
