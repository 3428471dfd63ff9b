import { PALETTES } from './palettes';

const MIN_CONTRAST = 4.5;

const parseChannels = (color) => color.match(/[\da-f]{2}/gi).map((pair) => parseInt(pair, 16) / 255);

/** Returns the channels of `layers` painted over each other, the first at the bottom. */
function blendLayers(layers) {
  return layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast([color, ...backgroundLayers]) {
  const [darker, lighter] = [parseChannels(color), blendLayers(backgroundLayers)]
    .map(calculateLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

/** Each entry is a text color followed by the layers behind it. */
function listColorCombinations(theme) {
  const statusColors = [theme.primary, theme.success, theme.warning, theme.danger];
  const pageColors = [...theme.backgroundGradient, theme.surfaceRaised];
  return [
    ...pageColors.flatMap((page) =>
      [theme.text, theme.textMuted, ...statusColors].flatMap((color) => [
        [color, page],
        [color, page, theme.surface],
      ]),
    ),
    ...pageColors.flatMap((page) => theme.subjectColors.map((color) => [color, page, theme.surface])),
    ...theme.subjectFills.flatMap((fill, index) =>
      [theme.subjectColors[index], theme.text, theme.textMuted].map((color) => [color, fill]),
    ),
    ...[...statusColors, ...theme.subjectColors].map((fill) => [theme.onPrimary, fill]),
    ...theme.summaryCardGradient.map((fill) => [theme.onSummaryCard, fill]),
  ];
}

describe.each(Object.keys(PALETTES))('%s', (paletteName) => {
  it.each(['light', 'dark'])('has a text contrast of at least 4.5 in %s', (colorScheme) => {
    const combinations = listColorCombinations(PALETTES[paletteName][colorScheme]);

    expect(combinations.filter((combination) => calculateContrast(combination) < MIN_CONTRAST)).toEqual([]);
  });
});
