/** The app's colours, for pages and mail. The functions deploy alone and can't import its theme. */
export const PALETTE = {
  logo: { ground: '#033B36', left: '#FFFFFF', right: '#03B0A2', pin: '#FFD166' },
  light: {
    accent: '#027A6E',
    onAccent: '#FFFFFF',
    accentTint: '#E0F5F3',
    page: '#FFFFFF',
    card: '#FFFFFF',
    field: '#F0F2F5',
    text: '#0B141A',
    secondary: '#5B6B75',
    border: '#E6E6E6',
    danger: '#C62828',
  },
  dark: {
    accent: '#03B0A2',
    onAccent: '#0B141A',
    accentTint: '#062E2B',
    page: '#000000',
    card: '#16222C',
    field: '#1F2C33',
    text: '#FFFFFF',
    secondary: '#9AAAB4',
    border: '#2A3942',
    danger: '#FF6B6B',
  },
};

export const FONTS = "Roboto, -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif";

export const formatColorVariables = (colors, prefix = '') =>
  Object.entries(colors)
    .map(([name, color]) => `--${prefix}${name}: ${color};`)
    .join(' ');
