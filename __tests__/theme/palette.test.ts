import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palette';

const TEXT_COLORS = ['text', 'mutedText', 'link', 'proposed', 'danger', 'success', 'waiting'];
const BACKGROUNDS = ['canvas', 'surface', 'column', 'codeBackground'];

function getLuminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('text in the %s theme has a contrast of 4.5', (_, palette) => {
  const contrasts = TEXT_COLORS.flatMap(text =>
    BACKGROUNDS.map(background => getContrast(palette[text], palette[background])),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
