import { describe, expect, it } from 'vitest';
import { THEMES } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors, tones, series }) => {
  it('has readable text on every surface', () => {
    const pairs = [colors.text, colors.secondary, colors.accent, colors.danger].flatMap((color) =>
      [colors.page, colors.card, colors.inset, colors.border].map((surface) => [color, surface]),
    );

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('has readable tone and series colors on their tints', () => {
    const pairs = [...Object.values(tones), ...series].map(({ color, tint }) => [color, tint]);

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('has readable text on the accent and the gradient', () => {
    const pairs = [
      [colors.onAccent, colors.accent],
      [colors.onGradient, colors.gradientStart],
      [colors.onGradient, colors.gradientEnd],
    ];

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });
});
