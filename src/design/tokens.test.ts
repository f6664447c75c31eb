import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '@/domain/bills/categories';
import { categoryColors } from './color';
import { DARK, LIGHT, type ColorName } from './tokens';

function contrast(...pair: [string, string]) {
  const [lighter, darker] = pair
    .map((hex) => {
      const [r, g, b] = [1, 3, 5]
        .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
        .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON: Partial<Record<ColorName, ColorName[]>> = {
  page: ['text', 'secondary', 'faint', 'brand', 'due', 'danger'],
  card: ['text', 'secondary', 'faint', 'brand', 'due', 'danger'],
  tint: ['text', 'secondary', 'faint'],
  brand: ['onBrand'],
  brandSoft: ['brand'],
  dueSoft: ['due', 'text', 'secondary', 'brand'],
  dangerSoft: ['danger', 'text', 'secondary', 'brand'],
  bar: ['onBar'],
  toast: ['onToast', 'toastAction'],
};

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
] as const)('%s', (name, colors) => {
  it('gives text a contrast of 4.5', () => {
    const weak = Object.entries(TEXT_ON).flatMap(([fill, inks]) =>
      inks
        .filter((ink) => contrast(colors[ink], colors[fill as ColorName]) < 4.5)
        .map((ink) => `${ink} on ${fill}`),
    );
    expect(weak).toEqual([]);
  });

  it('gives field borders and category icons a contrast of 3', () => {
    expect(contrast(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
    const looks = CATEGORIES.map(({ color }) => categoryColors(color, colors.card, name === 'dark'));
    expect(looks.filter(({ glyph, tile }) => contrast(glyph, tile) < 3)).toEqual([]);
  });
});
