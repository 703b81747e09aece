/** What keeps its colour in both themes: artwork, codes, the camera and the door's verdicts. */
const fixed = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#0B141A',
  onDark: '#FFFFFF',
  onDarkMuted: '#D5E3E6',
  brand: '#033B36',
  brandAccent: '#03B0A2',
  gold: '#FFD166',
  admitted: '#137A3F',
  refused: '#C62828',
  offline: '#4A4A4A',
  myBubble: '#03574F',
  highlight: 'rgba(3, 176, 162, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export const lightColors = {
  ...fixed,
  accent: '#027A6E',
  onAccent: '#FFFFFF',
  accentTint: '#E0F5F3',
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F0F2F5',
  raised: '#FFFFFF',
  text: '#0B141A',
  secondary: '#5B6B75',
  icon: '#54656F',
  border: '#E6E6E6',
  track: '#8696A0',
  pressed: 'rgba(11, 20, 26, 0.06)',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  warning: '#8A5A00',
  warningTint: '#FFF3D6',
  toast: '#16222C',
  chatGround: '#EFEAE2',
  theirBubble: '#FFFFFF',
};

export const darkColors = {
  ...fixed,
  accent: '#03B0A2',
  onAccent: '#0B141A',
  accentTint: '#062E2B',
  page: '#000000',
  card: '#16222C',
  field: '#1F2C33',
  raised: '#374953',
  text: '#FFFFFF',
  secondary: '#9AAAB4',
  icon: '#AEBAC1',
  border: '#2A3942',
  track: '#667781',
  pressed: 'rgba(255, 255, 255, 0.09)',
  danger: '#FF6B6B',
  dangerTint: '#3A1719',
  warning: '#FFD166',
  warningTint: '#33290D',
  toast: '#2A3942',
  chatGround: '#0B141A',
  theirBubble: '#202C33',
};

export const avatarColors = ['#5B4BD5', '#00806A', '#B8502F', '#0870C0', '#C2306F', '#0A7B83'];

/** The colour names that a pill, tile or notice of each tone is drawn with. */
export const tones = {
  accent: { ink: 'accent', ground: 'accentTint' },
  neutral: { ink: 'secondary', ground: 'field' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
};
