import {categoryPalette, colors} from '../../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

// The opacity of the tint behind the text of a Chip, a Banner and a secondary Button.
const TINT_OPACITY = 0.12;

const toChannels = color =>
  [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of light text on a dark background tinted with the text colour. */
function getContrast(textColor, backgroundColor, tintOpacity = 0) {
  const text = toChannels(textColor);
  const background = toChannels(backgroundColor).map(
    (value, index) => value + (text[index] - value) * tintOpacity,
  );
  return (getLuminance(text) + 0.05) / (getLuminance(background) + 0.05);
}

test.each([
  'heading',
  'text',
  'textMuted',
  'primary',
  'secondary',
  'warning',
  'error',
  'rankFirst',
  'rankSecond',
  'rankThird',
])('%s is readable on the page background', name => {
  expect(getContrast(colors[name], colors.background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

test.each(['primary', 'warning', 'error'])(
  '%s is readable on its own tint',
  name => {
    expect(
      getContrast(colors[name], colors.background, TINT_OPACITY),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(Object.entries(categoryPalette))(
  'the category colour %s is readable on its own tint',
  (name, color) => {
    expect(
      getContrast(color, colors.background, TINT_OPACITY),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(['primary', 'error'])(
  'onPrimary is readable on a %s button',
  name => {
    expect(getContrast(colors[name], colors.onPrimary)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
