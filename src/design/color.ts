const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** `share` of `top` over `base`, both as #RRGGBB. */
function blend(top: string, base: string, share: number): string {
  const under = channelsOf(base);
  const mixed = channelsOf(top).map((channel, index) =>
    Math.round(channel * share + (under[index] ?? 0) * (1 - share)),
  );
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** A category has one colour, which is lightened to stand out on a dark card. */
export function categoryColors(
  color: string,
  card: string,
  isDark: boolean,
): { glyph: string; tile: string } {
  return {
    glyph: isDark ? blend(color, '#FFFFFF', 0.5) : color,
    tile: blend(color, card, isDark ? 0.3 : 0.12),
  };
}
