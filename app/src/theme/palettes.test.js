import { channels, palettes } from './palettes';
import { tones } from './tones';

function luminance(hex) {
  const [red, green, blue] = channels(hex)
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (colors, grounds) =>
  colors.flatMap(color => grounds.map(background => [color, background]));
const plainGrounds = ['page', 'card', 'inset'];
const tints = Object.values(tones).map(({ color, background }) => [
  color,
  background.replace('bg-', ''),
]);

const text = [
  ...pairs(['ink', 'quiet', 'link', 'good', 'caution', 'bad', 'note'], plainGrounds),
  ...pairs(['on-brand'], ['brand', 'brand-pressed', 'bad']),
  ...tints.flatMap(([color, tint]) => pairs([color, 'ink', 'quiet'], [tint])),
];

test('the measure agrees with the known extremes', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(palettes))('%s', (_scheme, palette) => {
  const below = (least, all) =>
    all.filter(([color, background]) => !(contrast(palette[color], palette[background]) >= least));

  test('text reaches a contrast of 4.5 on every ground', () => {
    expect(below(4.5, text)).toEqual([]);
  });

  test('the outline of a field and a chosen control reach 3', () => {
    expect(below(3, pairs(['edge', 'brand'], ['page', 'card']))).toEqual([]);
  });
});
