import { colors, getTint } from './theme';

const parseChannels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function blendTint(color, surface) {
  const [red, green, blue, alpha] = parseChannels(getTint(color));
  const surfaceChannels = parseChannels(colors[surface]);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + surfaceChannels[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, backgroundChannels) {
  const luminances = [getLuminance(parseChannels(colors[color])), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'accentText',
  'success',
  'danger',
  'warning',
  'info',
  'protein',
  'carbs',
  'fat',
  'fiber',
  'gold',
  'silver',
  'bronze',
  'unverified',
];

test.each(['background', 'card', 'raised', 'tabBar'])(
  'every text color has a contrast of 4.5 on %s',
  (surface) => {
    expect(
      TEXT_COLORS.filter((color) => getContrast(color, parseChannels(colors[surface])) < 4.5),
    ).toEqual([]);
  },
);

test.each(['background', 'card'])(
  'every text color has a contrast of 4.5 on its own tint over %s',
  (surface) => {
    expect(
      TEXT_COLORS.filter((color) => getContrast(color, blendTint(color, surface)) < 4.5),
    ).toEqual([]);
  },
);

test.each([
  ['onAccent', 'accent'],
  ['onAccent', 'success'],
  ['text', 'selected'],
])('%s has a contrast of 4.5 on %s', (color, fill) => {
  expect(getContrast(color, parseChannels(colors[fill]))).toBeGreaterThanOrEqual(4.5);
});
