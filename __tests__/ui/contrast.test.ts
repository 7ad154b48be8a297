import { expect, test } from 'vitest';

import { palettes, tintOf } from '../../src/ui/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const STATUSES = ['muted', 'success', 'warning', 'danger'] as const;

test.each(Object.entries(palettes))(
  'all text in the %s theme passes AA on every ground',
  (_, colors) => {
    const pairs = [
      ...['text', 'subtle', 'link', ...STATUSES].flatMap((tone) =>
        ['page', 'card', 'fill', 'bubble'].map((ground) => [colors[tone], colors[ground]]),
      ),
      ...STATUSES.map((tone) => [colors[tone], tintOf(colors, tone)]),
      [colors.inverse, colors.text],
    ];
    expect(pairs.filter(([ink, ground]) => !(contrast(ink, ground) >= 4.5))).toEqual([]);
  },
);
