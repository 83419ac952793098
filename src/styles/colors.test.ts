import { fills, themes } from '.';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textOnBackground = ['text', 'textSecondary', 'primary', 'accent', 'success', 'error'].flatMap(
  (text) => ['background', 'surface', 'surfaceMuted'].map((background) => [text, background]),
);
const textOnContainer = ['primary', 'accent', 'success', 'error'].map((text) => [
  text,
  `${text}Container`,
]);

describe.each(Object.values(themes))('the $scheme scheme', ({ colors, headerGradient }) => {
  test.each([
    ...textOnBackground,
    ...textOnContainer,
    ['onPrimary', 'primary'],
    ['onInverseSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ])('%s is readable on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(headerGradient)('header text is readable on %s', (background) => {
    expect(getContrast(colors.onHeader, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(fills))('text is readable on the %s fill', (_name, fill) => {
  expect(getContrast(themes.light.colors.onMedia, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
