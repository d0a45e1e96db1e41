/**
 * A browser has no system text size, so this does what 200% does on a phone: each piece of text grows as far as
 * its `maxFontSizeMultiplier` lets it. Runs inside the app's frame.
 */
export function doubleText() {
  for (const element of document.querySelectorAll<HTMLElement>('[style*=font-size]')) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    if (!fiber) continue;
    const { maxFontSizeMultiplier, style } = fiber.memoizedProps;
    element.style.fontSize = `${style[0].fontSize * maxFontSizeMultiplier}px`;
    element.style.lineHeight = `${style[0].lineHeight * maxFontSizeMultiplier}px`;
  }
}

/** Text that leaves the screen or its button, and controls too small for a thumb. Runs inside the app's frame. */
export function layoutFaults() {
  const faults: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!node.textContent.trim() || node.parentElement.closest('[role=status], noscript')) continue;
    const range = new Range();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    const room = (
      node.parentElement.closest('button, [role=tab], [role=radio], [role=switch]') ?? document.body
    ).getBoundingClientRect();
    // A line's last space may hang over its edge.
    const fits = text.left >= room.left - 1 && text.right <= room.right + 9;
    if (text.width > 0 && !fits) faults.push(`"${node.textContent}" does not fit`);
  }
  for (const control of document.querySelectorAll<HTMLElement>(
    'button, [role=tab], [role=radio], [role=switch]',
  )) {
    if (control.offsetHeight > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.push(`"${control.ariaLabel ?? control.textContent}" is under 44 across`);
  }
  return faults;
}
