import { darkTheme, lightTheme } from '../src/theme';

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'textMuted',
  'primaryText',
  'danger',
  'warning',
  'success',
];

const TEXT_AND_FILL_PAIRS = [
  ...TEXT_TOKENS.flatMap(text => [
    [text, 'background'],
    [text, 'surface'],
    [text, 'surfaceMuted'],
  ]),
  ['onPrimary', 'primaryFill'],
  ['primaryText', 'primarySubtle'],
  ['danger', 'dangerSubtle'],
  ['warning', 'warningSubtle'],
  ['success', 'successSubtle'],
];

/** Relative luminance of a #rrggbb color, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test('every text and fill pair has a contrast of at least 4.5', () => {
    const failingPairs = TEXT_AND_FILL_PAIRS.filter(pair => {
      const luminances = pair.map(token => getLuminance(colors[token]) + 0.05);
      return !(Math.max(...luminances) / Math.min(...luminances) >= 4.5);
    });

    expect(failingPairs).toEqual([]);
  });
});
