import {darkPalette, lightPalette} from '@/theme/palettes';

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'voice',
  'bass',
  'error',
  'success',
];
const SURFACES = ['background', 'surface', 'raisedSurface'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ['secondaryText', 'backgroundTint'],
  ['secondaryText', 'placeholder'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(byte => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(color => getRelativeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('the %s palette', (_name, palette) => {
  it.each(COLOR_PAIRS)(
    'has a contrast of at least 4.5 for %s on %s',
    (text, surface) => {
      expect(
        getContrastRatio(palette[text], palette[surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
