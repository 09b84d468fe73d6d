/** Runs in the page. axe gives no verdict on text that a transparent layer covers, which here is most of it. */
export function contrastFaults(phone) {
  const channels = (color) => color.match(/[\d.]+/g).map(Number);

  function luminance([red, green, blue]) {
    const linear = (value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
  }

  function groundOf(element) {
    const color = channels(getComputedStyle(element).backgroundColor);
    // A hover or a disabled button only tints what lies under it.
    return color[3] < 0.5 ? groundOf(element.parentElement) : color;
  }

  return [...phone.querySelectorAll('[dir="auto"], input')].flatMap((element) => {
    const ink = channels(getComputedStyle(element).color);
    if (ink[3] === 0 || element.closest('[inert]')) return [];
    const [darker, lighter] = [ink, groundOf(element)].map(luminance).sort((first, second) => first - second);
    const ratio = (lighter + 0.05) / (darker + 0.05);
    // WCAG's least for an icon, and for text.
    const lowest = element.style.fontFamily.includes('icons') ? 3 : 4.5;
    return ratio < lowest ? [`contrast ${ratio.toFixed(2)}: ${element.textContent}`] : [];
  });
}
