import { BLACK, ensureContrast, isLightColor, mixColors, WHITE } from './color.js';

// The app and the card's web page draw the same designs, so their colours are not in the app theme.

export const ACCENT_PRESETS = [
  { value: '#03877B', label: 'Teal' },
  { value: '#1F6FD0', label: 'Blue' },
  { value: '#6553D9', label: 'Violet' },
  { value: '#C2306F', label: 'Berry' },
  { value: '#C9482C', label: 'Brick' },
  { value: '#F2B33D', label: 'Amber' },
  { value: '#3F7F35', label: 'Fern' },
  { value: '#46586A', label: 'Slate' },
];

const INK = '#0B141A';
const CHARCOAL = '#171C22';
const IVORY = '#FBF7EF';
const GOLD = '#FFD166';

const buildCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0` +
  `a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** Returns the `color` nearest to `accent` that can carry text, and the colour of that `text`. */
export function buildFill(accent) {
  const text = isLightColor(accent) ? INK : WHITE;
  return { color: ensureContrast(accent, text), text };
}

function drawOrbit(accent) {
  const background = ensureContrast(accent, WHITE, 12);
  const planet = ensureContrast(accent, background, 2.4);
  const moon = mixColors(planet, background, 0.35);
  return {
    background,
    text: WHITE,
    layers: [
      {
        corner: 'topRight',
        width: 84,
        height: 84,
        shapes: [{ path: buildCirclePath(33, 51, 31), fill: moon }],
      },
      {
        corner: 'bottomRight',
        width: 104,
        height: 104,
        shapes: [{ path: buildCirclePath(104, 104, 104), fill: planet }],
      },
    ],
  };
}

const TILE_SIZE = 38;
const TILE_COLUMN_COUNT = 20;
// Relative to a tile's top left corner: four quarter circles and a dot.
const TILE_PATHS = [
  'h38a38 38 0 0 1 -38 38z',
  'm38 0v38h-38a38 38 0 0 1 38 -38z',
  'm8 19a11 11 0 1 0 22 0a11 11 0 1 0 -22 0z',
  'a38 38 0 0 1 38 38h-38z',
  'h38v38a38 38 0 0 1 -38 -38z',
];
// Seven weights against five paths, so that no tile repeats within 35.
const TILE_TINT_WEIGHTS = [0, -0.45, 0.72, -0.2, 0.25, -0.6, 0];

function drawMosaic(accent) {
  const band = mixColors(accent, BLACK, 0.55);
  const tileColor = ensureContrast(accent, band, 2);
  const width = TILE_COLUMN_COUNT * TILE_SIZE;
  const height = 2 * TILE_SIZE;
  const tiles = Array.from({ length: 2 * TILE_COLUMN_COUNT }, (_, index) => {
    const origin = `M${Math.floor(index / 2) * TILE_SIZE} ${(index % 2) * TILE_SIZE}`;
    const weight = TILE_TINT_WEIGHTS[index % TILE_TINT_WEIGHTS.length];
    return {
      path: origin + TILE_PATHS[index % TILE_PATHS.length],
      fill: mixColors(tileColor, weight < 0 ? band : WHITE, Math.abs(weight)),
    };
  });
  const shapes = [{ path: `M0 0H${width}V${height}H0z`, fill: band }, ...tiles];
  return { background: WHITE, text: INK, layers: [{ corner: 'topLeft', width, height, shapes }] };
}

function drawHalo(accent) {
  const isLight = isLightColor(accent);
  const { text } = buildFill(accent);
  const background = ensureContrast(accent, text, 5.5);
  // Each ring moves away from the text colour, so text that crosses one only gains contrast.
  const drawRings = (center) =>
    [150, 112, 74, 36].map((radius, index) => ({
      path: buildCirclePath(center, center, radius),
      fill: mixColors(background, isLight ? WHITE : BLACK, 0.09 * (index + 1)),
    }));
  return {
    background,
    text,
    fill: { color: text, text: background },
    layers: [
      { corner: 'topLeft', width: 130, height: 130, shapes: drawRings(-20) },
      { corner: 'bottomRight', width: 150, height: 150, shapes: drawRings(150) },
    ],
  };
}

function drawPaper(accent) {
  const engraving = ensureContrast(accent, IVORY, 2);
  const arcs = Array.from({ length: 12 }, (_, index) => ({
    path: buildCirclePath(104, 104, 14 + index * 8),
    stroke: mixColors(engraving, IVORY, 0.1 + index * 0.065),
  }));
  return {
    background: IVORY,
    text: INK,
    name: ensureContrast(accent, IVORY, 5.5),
    layers: [{ corner: 'bottomRight', width: 104, height: 104, shapes: arcs }],
  };
}

function drawTailor(accent) {
  const lapel = ensureContrast(accent, CHARCOAL, 2.6);
  const seam = mixColors(lapel, CHARCOAL, 0.35);
  const pin = isLightColor(lapel) ? WHITE : GOLD;
  const shapes = [
    { path: 'M30 0H112V236L4 92L34 72L0 48z', fill: mixColors(lapel, CHARCOAL, 0.75) },
    { path: 'M40 0H112V212L16 88L46 68L12 45z', fill: lapel },
    { path: 'M78 0H112V176z', fill: mixColors(lapel, WHITE, 0.4) },
    { path: 'M46 68L88 50M47 0L20 43.5L47 62M50 73L25 89.5L112 202', stroke: seam },
    { path: buildCirclePath(66, 108, 5), fill: pin },
  ];
  return {
    background: CHARCOAL,
    text: WHITE,
    layers: [{ corner: 'topRight', width: 112, height: 236, shapes }],
  };
}

function drawTide(accent) {
  const water = ensureContrast(accent, WHITE, 1.8);
  const deepWater = ensureContrast(accent, WHITE, 13);
  const shapes = [
    {
      path: 'M0 170C60 170 90 168 120 162C180 150 210 20 300 0V170z',
      fill: mixColors(water, WHITE, 0.76),
    },
    {
      path: 'M50 170C90 170 120 169 150 164C210 154 235 70 300 52V170z',
      fill: mixColors(water, WHITE, 0.45),
    },
    { path: 'M110 170C140 170 160 169 180 166C235 158 255 112 300 102V170z', fill: water },
  ];
  return {
    background: mixColors(water, WHITE, 0.9),
    text: deepWater,
    layers: [{ corner: 'bottomRight', width: 300, height: 170, shapes }],
  };
}

/** rules/cards.rules lists the same keys. */
export const DESIGNS = {
  orbit: { label: 'Orbit', layout: 'stacked', draw: drawOrbit },
  mosaic: { label: 'Mosaic', layout: 'banner', draw: drawMosaic },
  halo: { label: 'Halo', layout: 'centered', draw: drawHalo },
  paper: { label: 'Paper', layout: 'editorial', draw: drawPaper },
  tailor: { label: 'Tailor', layout: 'stacked', draw: drawTailor },
  tide: { label: 'Tide', layout: 'stacked', draw: drawTide },
};

export const DEFAULT_DESIGN = 'orbit';
export const DEFAULT_ACCENT = ACCENT_PRESETS[0].value;

/** For a card whose design is unknown: another app's, or one that hasn't loaded yet. */
export const PLAIN_CARD_STYLE = { design: 'orbit', accent: '#46586A' };

export const ACCENT_PATTERN = /^#[0-9A-F]{6}$/;

/**
 * Returns a card's `layout`, text `colors` and art `layers`. Each layer has a fixed size in points
 * and is pinned to a corner, so the card can grow with its text. An unknown `design`, as a newer
 * app version may write, and a malformed `accent` use the defaults.
 */
export function buildCardTheme({ design, accent }) {
  const { layout, draw } = Object.hasOwn(DESIGNS, design)
    ? DESIGNS[design]
    : DESIGNS[DEFAULT_DESIGN];
  const validAccent = ACCENT_PATTERN.test(accent) ? accent : DEFAULT_ACCENT;
  const {
    background,
    text,
    name = text,
    fill = buildFill(validAccent),
    layers,
  } = draw(validAccent);
  const colors = {
    background,
    text,
    name,
    mutedText: ensureContrast(mixColors(text, background, 0.18), background),
    border: mixColors(background, text, 0.12),
    ring: WHITE,
    avatar: fill.color,
    avatarText: fill.text,
  };
  return { layout, colors, layers };
}
