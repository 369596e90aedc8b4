import { readFileSync } from 'node:fs';

import { palettes } from './tokens';

const styleSheet = readFileSync(`${__dirname}/palettes.css`, 'utf8');

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s palette', theme => {
  const palette = palettes[theme];

  test('equals the variables in palettes.css', () => {
    const block = styleSheet.split(`@variant ${theme} {`)[1].split('}')[0];
    for (const [name, color] of Object.entries(palette)) {
      const variableName = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
      expect(block).toContain(`--palette-${variableName}: ${color.toLowerCase()};`);
    }
  });

  test.each([
    ['foreground', 'background'],
    ['foreground', 'surface'],
    ['foreground', 'inset'],
    ['muted', 'background'],
    ['muted', 'surface'],
    ['muted', 'inset'],
    ['muted', 'accentTint'],
    ['accentText', 'background'],
    ['accentText', 'accentTint'],
    ['accentForeground', 'accent'],
    ['highlightForeground', 'highlight'],
    ['danger', 'background'],
    ['danger', 'accentTint'],
    ['dangerForeground', 'danger'],
  ])('%s text on %s has a contrast of at least 4.5', (textColor, backgroundColor) => {
    expect(getContrast(palette[textColor], palette[backgroundColor])).toBeGreaterThanOrEqual(4.5);
  });
});
