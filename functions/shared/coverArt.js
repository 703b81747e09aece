// Cover art is shared with the public web pages, so its colours live here and not in the app's theme.
export const COVER_PALETTES = {
  teal: {
    ground: '#033B36',
    shades: ['#039E92', '#03877B', '#026F66', '#035851'],
    spark: '#F2C963',
  },
  blue: {
    ground: '#07365E',
    shades: ['#288CDA', '#2077BD', '#18639F', '#114F82'],
    spark: '#AFE6E1',
  },
  rust: {
    ground: '#6B2412',
    shades: ['#CF644A', '#B7553D', '#9F462F', '#883722'],
    spark: '#F7D69B',
  },
  violet: {
    ground: '#2B2370',
    shades: ['#6F61DD', '#5F52C3', '#4F44AA', '#3F3590'],
    spark: '#F4ABC3',
  },
};

const TILE = 100;
const ROWS = 2;
const SPARK_EVERY = 7;
const SHADE_ODDS = [0, 0, 1, 1, 2, 3];

// Path data from a tile's top left corner: a quarter circle around each corner, and a dot.
const DOT = 'm20 50a30 30 0 1 0 60 0a30 30 0 1 0 -60 0z';
const QUARTERS = [
  'h100a100 100 0 0 1 -100 100z',
  'h100v100a100 100 0 0 1 -100 -100z',
  'm100 0v100h-100a100 100 0 0 1 100 -100z',
  'a100 100 0 0 1 100 100h-100z',
];
const OUTLINES = [...QUARTERS, DOT, DOT, DOT];

/** The same choice for the same seed on every device. Seeds that differ slightly land far apart. */
export function pickBySeed(seed, choices) {
  let hash = 0x811c9dc5;
  for (const character of seed) {
    hash = Math.imul(hash ^ character.codePointAt(0), 0x85ebca6b);
    hash ^= hash >>> 15;
  }
  return choices[(hash >>> 0) % choices.length];
}

export const coverPalette = (id) => pickBySeed(id, Object.values(COVER_PALETTES));

/** Two rows of tiles drawn from an id. A narrow cover is the left end of the wide one. */
export function coverArt(id, { columns = 10 } = {}) {
  const { ground, shades, spark } = coverPalette(id);
  const firstSpark = pickBySeed(`spark:${id}`, [1, 2, 3]);
  const tiles = Array.from({ length: columns * ROWS }, (_, index) => {
    const corner = `M${Math.floor(index / ROWS) * TILE} ${(index % ROWS) * TILE}`;
    const shade = shades[pickBySeed(`${index}:shade:${id}`, SHADE_ODDS)];
    return {
      path: corner + pickBySeed(`${index}:outline:${id}`, index === 2 ? QUARTERS : OUTLINES),
      color: index % SPARK_EVERY === firstSpark ? spark : shade,
    };
  });
  return { width: columns * TILE, height: ROWS * TILE, ground, tiles };
}

/** The same art as SVG markup that fills its box. No part of the id appears in it. */
export function coverSvg(id, options) {
  const { width, height, ground, tiles } = coverArt(id, options);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMinYMid slice" aria-hidden="true">`,
    `<rect width="${width}" height="${height}" fill="${ground}"/>`,
    ...tiles.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`),
    '</svg>',
  ].join('');
}
