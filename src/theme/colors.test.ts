import { colorsByScheme, gradients } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const tones = Object.values(colors.tones);
  const surfaceTexts = [
    colors.text,
    colors.textSecondary,
    ...tones.map(({ text }) => text),
  ];
  const fills = [
    ...tones.map(({ solid }) => solid),
    ...Object.values(gradients).flat(),
  ];
  return [
    ...surfaceTexts.flatMap((text) => [
      [text, colors.page],
      [text, colors.card],
    ]),
    ...tones.map(({ text, tint }) => [text, tint]),
    ...fills.map((fill) => [colors.onSolid, fill]),
    [colors.textOnMuted, colors.muted],
  ];
}

test.each(['light', 'dark'])(
  'every %s text colour has 4.5:1 contrast on its backgrounds',
  (scheme) => {
    const failingPairs = listTextPairs(colorsByScheme[scheme]).filter(
      ([text, background]) =>
        computeContrast(text, background) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
