import {BUTTON_VARIANTS} from '../../components/buttons/variants';
import {
  coverColors,
  coverInitialColor,
  darkColors,
  lightColors,
} from '../../styles/tokens';

const AA_TEXT_CONTRAST = 4.5;
const AA_CONTROL_CONTRAST = 3;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant', 'accentContainer'].flatMap(
    (background) =>
      ['text', 'textSecondary', 'primary', 'accent', 'error'].map(
        (foreground) => [foreground, background],
      ),
  ),
  ...Object.values(BUTTON_VARIANTS)
    .filter((variant) => variant.background)
    .map((variant) => [variant.foreground, variant.background]),
  ['error', 'errorContainer'],
  ['primary', 'errorContainer'],
  ['onPrimaryContainerSecondary', 'primaryContainer'],
  ['accentBright', 'primaryContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s meets WCAG AA',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
    },
  );

  test('a control outline on a surface meets WCAG AA', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      AA_CONTROL_CONTRAST,
    );
  });
});

test.each(Object.entries(coverColors))(
  'the initial on the %s cover meets WCAG AA for large text',
  (_, coverColor) => {
    expect(getContrast(coverInitialColor, coverColor)).toBeGreaterThanOrEqual(
      AA_CONTROL_CONTRAST,
    );
  },
);
