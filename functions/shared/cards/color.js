// Every colour here is a '#RRGGBB' string.
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** WCAG 2.2 AA, for body text. */
const MIN_TEXT_CONTRAST = 4.5;

const MIX_STEP_COUNT = 25;

const parseChannels = (color) =>
  [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));

const formatChannel = (value) => Math.round(value).toString(16).padStart(2, '0');

/** Returns `color` when `weight` is 0 and `target` when it is 1. */
export function mixColors(color, target, weight) {
  const targetChannels = parseChannels(target);
  const channels = parseChannels(color).map(
    (value, index) => value + (targetChannels[index] - value) * weight,
  );
  return `#${channels.map(formatChannel).join('')}`.toUpperCase();
}

function linearizeChannel(value) {
  const fraction = value / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map(linearizeChannel);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Whether `color` is too light to be darkened for white text without losing its hue. */
export const isLightColor = (color) => getContrastRatio(color, WHITE) < 3;

/** Returns white or black, whichever has more contrast on `background`: always 4.58 or more. */
const pickTextColor = (background) =>
  getContrastRatio(WHITE, background) >= getContrastRatio(BLACK, background) ? WHITE : BLACK;

/** Darkens or lightens `color` just enough to reach `minRatio` against `background`. */
export function ensureContrast(color, background, minRatio = MIN_TEXT_CONTRAST) {
  const target = pickTextColor(background);
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, target, step / MIX_STEP_COUNT);
    if (getContrastRatio(candidate, background) >= minRatio) return candidate;
  }
  return target;
}
