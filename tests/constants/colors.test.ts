import { COLORS } from '@/constants/colors';

// WCAG 2 relative luminance.
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_BACKGROUND = [
  ...['foreground', 'muted', 'error'].flatMap((text) =>
    ['background', 'card', 'fill'].map((surface) => [text, surface]),
  ),
  ...['error', 'warning', 'info', 'success'].map((tone) => [tone, `${tone}-fill`]),
  ...['primary', 'priority-2', 'priority-3'].map((surface) => ['ink', surface]),
  ...['priority-1', 'priority-4'].map((surface) => ['paper', surface]),
];

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of 4.5 or more', (text, surface) => {
    const luminances = [getLuminance(colors[text]) + 0.05, getLuminance(colors[surface]) + 0.05];

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
