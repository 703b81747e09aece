import { BLACK, ensureContrast, mixColors, WHITE } from '../../../shared/cards/color.js';
import { buildFill } from '../../../shared/cards/designs.js';
import { formatColorVariables } from '../../platform/index.js';

const FACE_STYLES = `
.face { position: relative; display: flex; flex-direction: column; justify-content: space-between;
  gap: 12px; min-height: 216px; padding: 22px; overflow: hidden; border-radius: 18px;
  background: var(--face-background); color: var(--face-mutedText);
  box-shadow: inset 0 0 0 1px var(--face-border), 0 18px 36px -18px #0B141A66; }
.art { position: absolute; }
.topLeft { top: 0; left: 0; }
.topRight { top: 0; right: 0; }
.bottomRight { right: 0; bottom: 0; }
.face-header { position: relative; display: flex; align-items: center; gap: 12px; }
.photo { display: grid; flex: none; place-items: center; width: 76px; height: 76px; overflow: hidden;
  border: 2px solid var(--face-ring); border-radius: 50%; background: var(--face-avatar);
  color: var(--face-avatarText); font-size: 26px; font-weight: 600; }
.photo img { width: 72px; height: 72px; object-fit: cover; }
.badge { display: flex; align-items: center; gap: 6px; min-width: 0; max-width: 100%;
  font-size: 12px; font-weight: 500; line-height: 16px; }
.badge img, .badge .icon { flex: none; width: 18px; height: 18px; border-radius: 5px; object-fit: cover; }
.identity { position: relative; line-height: 20px; }
.identity h1 { display: inline; margin: 0 4px 0 0; color: var(--face-name); font-size: 26px;
  line-height: 32px; letter-spacing: -0.3px; }
.identity .long-name { font-size: 18px; line-height: 24px; }
.identity p { margin: 2px 0 0; font-size: 15px; line-height: 21px; }
.pronouns { display: inline-block; font-size: 13px; }
.stacked-layout { padding-right: 110px; }
.banner-layout { padding-top: 38px; }
.banner-layout .face-header { align-items: flex-start; justify-content: space-between; }
.banner-layout .badge { margin-top: 52px; }
.centered-layout { justify-content: center; text-align: center; }
.centered-layout .face-header { flex-direction: column-reverse; }
.editorial-layout .face-header { flex-direction: row-reverse; align-items: flex-start;
  justify-content: space-between; }
.editorial-layout .identity { padding-right: 88px; }
`;

const CONTENT_STYLES = `
body { max-width: 440px; }
body > header { font-size: 17px; }
small { display: block; color: var(--secondary); font-size: 13px; line-height: 18px; }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8;
  stroke-linecap: round; stroke-linejoin: round; }
.headline { margin: 24px 8px 0; font-size: 17px; line-height: 24px; text-align: center; }
.actions { display: flex; flex-wrap: wrap; gap: 10px; margin: 22px 0; }
.actions .button { flex: 1 1 150px; gap: 8px; margin: 0; padding: 0 12px; }
.button:not(.tinted) { background: var(--button); color: var(--onButton); }
.card { padding: 0; overflow: hidden; list-style: none; }
.card li + li { border-top: 1px solid var(--border); }
.row { display: flex; align-items: center; gap: 12px; min-height: 62px; padding: 10px 14px;
  color: var(--text); text-decoration: none; outline-offset: -2px; }
a.row:active, summary:active { background: var(--field); }
.row-text { flex: 1; min-width: 0; }
.row-text strong { display: block; font-size: 15.5px; font-weight: 500; line-height: 21px; }
.tile { display: grid; flex: none; place-items: center; width: 38px; height: 38px; border-radius: 12px;
  background: var(--accentTint); color: var(--accent); }
summary { cursor: pointer; }
summary::-webkit-details-marker { display: none; }
details[open] summary > .icon { transform: rotate(180deg); }
form { padding: 8px 14px 16px; }
[aria-invalid] { box-shadow: inset 0 0 0 1.5px var(--danger); }
[aria-invalid] + .error { margin-top: -10px; font-size: 13px; line-height: 18px; }
`;

/** Returns the layout's accent colours, derived from the card's `accent` to be readable on `page`. */
export function buildAccentColors(accent, page) {
  const accentTint = mixColors(ensureContrast(accent, page, 2), page, page === WHITE ? 0.88 : 0.72);
  const { color: button, text: onButton } = buildFill(ensureContrast(accent, page, 1.8));
  return { accent: ensureContrast(accent, accentTint), accentTint, button, onButton };
}

export function buildCardStyles(accent, faceColors) {
  const lightVariables = formatColorVariables(buildAccentColors(accent, WHITE));
  const darkVariables = formatColorVariables(buildAccentColors(accent, BLACK));
  return `
:root { ${formatColorVariables(faceColors, 'face-')} ${lightVariables} }
@media (prefers-color-scheme: dark) { :root { ${darkVariables} } }
${FACE_STYLES}${CONTENT_STYLES}`;
}
