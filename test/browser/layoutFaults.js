/** Runs in the page. Lists missing icons, controls that are too small, and text that is cut off or lies over other text. */
export function layoutFaults(phone, touchTarget) {
  const layer = phone.querySelector('[role="dialog"]') ?? phone;
  const shown = (selector) =>
    [...layer.querySelectorAll(selector)].filter(
      (element) =>
        !element.parentElement.closest('[aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true }),
    );
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const scrollerOf = (element) =>
    element === layer || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);
  // Only an event's title on Home may be shortened to fit its one line.
  const endsInEllipsis = (element) => element.dataset.testid === 'one-line-title';
  const frame = phone.getBoundingClientRect();
  const faults = [];

  for (const control of shown('button, a, input, [role="switch"], [role="radio"], [role="tab"]')) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < touchTarget) faults.push(`too small: ${nameOf(control)}`);
  }

  // A text field scrolls sideways by design.
  const texts = shown('[dir="auto"]:not(input)')
    .map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      // What lies beyond a `numberOfLines` is laid out, but not drawn.
      const own = element.getBoundingClientRect();
      const drawnRight = endsInEllipsis(element) ? Math.min(right, own.right) : right;
      return { element, box: { left, right: drawnRight, top, bottom: Math.min(bottom, own.bottom) } };
    })
    // A swipe's button waits far to the left.
    .filter(({ box }) => box.right > -frame.width);
  texts.forEach(({ element, box }, index) => {
    if (element.textContent === '?') faults.push('an icon is missing from the font');
    const outside = box.left < frame.left || box.right > frame.right;
    const overflows = element.scrollWidth > element.clientWidth + 1;
    if (outside || (overflows && !endsInEllipsis(element))) faults.push(`cut off: ${nameOf(element)}`);
    for (const other of texts.slice(index + 1)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      // Paper draws a field's label, and the tab bar each icon, several times in one place.
      const isCopy = nameOf(element) === nameOf(other.element) || element.closest('[role="tab"]');
      if (across > 1 && down > 1 && !isCopy && scrollerOf(element) === scrollerOf(other.element)) {
        faults.push(`overlap: ${nameOf(element)} and ${nameOf(other.element)}`);
      }
    }
  });
  return faults;
}
