import { COLORS } from './colors';

function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every %s text colour has 4.5:1 on every surface', (themeName) => {
  const colors = COLORS[themeName];
  const lowContrastPairs = ['text', 'muted', 'accent', 'green', 'amber', 'red', 'grey']
    .flatMap((text) => ['page', 'card', 'raised', 'wash'].map((surface) => [text, surface]))
    .filter(([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5);
  expect(lowContrastPairs).toEqual([]);
});
