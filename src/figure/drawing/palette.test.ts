import { describe, expect, it } from 'vitest';

import { DARK, LIGHT } from '@/theme/palette';

import { PALETTES } from './palette';

const MATERIALS = ['skin', 'farSkin', 'top', 'farTop', 'leggings', 'farLeggings', 'hair'];

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0.05);
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('in the %s theme', (scheme, theme) => {
  const lowest = (tone, grounds) =>
    Math.min(
      ...Object.keys(theme)
        .filter((name) => grounds.test(name))
        .map((name) => contrast(PALETTES[scheme][tone], theme[name])),
    );

  it.each(MATERIALS)('her %s stands out at 3:1', (material) => {
    expect(lowest(material, /^(background|card|hero|restCard)$|Disc$|Tint$/)).toBeGreaterThanOrEqual(3);
    expect(Math.max(lowest(material, /Floor$/), lowest(`${material}Rim`, /Floor$/))).toBeGreaterThanOrEqual(
      3,
    );
  });
});
