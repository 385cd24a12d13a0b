import { COLORS } from './colors';

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pages = ['surface', 'canvas', 'panel'];
const banners = ['goodGround', 'warningGround', 'errorGround'];
const groundsByInk = {
  main: [...pages, ...banners],
  soft: [...pages, ...banners, 'divider'],
  muted: pages,
  brand: [...pages, ...banners, 'chip'],
  good: [...pages, 'goodGround'],
  warning: [...pages, 'warningGround'],
  error: [...pages, 'errorGround'],
  onFill: ['fill', 'dangerFill', 'toast', 'viewer'],
  onPlate: ['plate'],
};

test.each(Object.entries(COLORS))('%s text has a contrast of 4.5 on its grounds', (_, colors) => {
  const tooFaint = Object.entries(groundsByInk).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrast(colors[ink], colors[ground]) < 4.5)
      .map((ground) => `${ink} on ${ground}`),
  );
  expect(tooFaint).toEqual([]);
});
