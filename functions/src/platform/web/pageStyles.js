import { FONTS, formatColorVariables, PALETTE } from '../palette.js';

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${formatColorVariables(PALETTE.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(PALETTE.dark)} } }
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; max-width: 600px; min-height: 100dvh; margin: 0 auto;
  padding: 0 16px; background: var(--page); color: var(--text); font: 16.5px/26px ${FONTS};
  overflow-wrap: anywhere; }
body > header { display: flex; align-items: center; gap: 10px; padding: 16px 0; font-size: 20px;
  font-weight: 700; }
body > footer { padding: 32px 16px 24px; color: var(--secondary); font-size: 13px; line-height: 20px;
  text-align: center; }
main { flex: 1; }
h1 { margin: 20px 0 8px; font-size: 26px; line-height: 32px; }
h2 { margin: 28px 0 8px; font-size: 19px; }
h3 { margin: 20px 0 4px; font-size: 17px; }
p, ul, ol { margin: 0 0 14px; }
a { color: var(--accent); }
img { max-width: 100%; border-radius: 14px; }
hr { margin: 24px 0; border: 0; border-top: 1px solid var(--border); }
blockquote { margin: 16px 0; padding-left: 16px; border-left: 3px solid var(--accent); }
pre { padding: 12px; border-radius: 12px; background: var(--field); white-space: pre-wrap; }
table { width: 100%; margin: 16px 0; border-collapse: collapse; font-size: 15px; }
th, td { padding: 8px; border-bottom: 1px solid var(--border); text-align: start; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
label, .label { display: block; color: var(--secondary); font-size: 11px; font-weight: 500;
  letter-spacing: 0.8px; line-height: 18px; text-transform: uppercase; }
input, textarea { width: 100%; min-height: 46px; margin: 4px 0 14px; padding: 10px 14px; border: 0;
  border-radius: 12px; background: var(--field); color: var(--text); font: 16px/24px ${FONTS}; }
.button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 50px;
  margin: 12px 0 0; padding: 0 24px; border: 0; border-radius: 25px; background: var(--accent);
  color: var(--onAccent); font: 600 16px ${FONTS}; text-decoration: none; cursor: pointer; }
.button.tinted { background: var(--accentTint); color: var(--accent); }
.button:active { opacity: 0.7; }
.card { margin: 16px 0; padding: 16px; border: 1px solid var(--border); border-radius: 14px;
  background: var(--card); }
.card > :last-child { margin-bottom: 0; }
.cover { display: block; width: 100%; aspect-ratio: 2; overflow: hidden; border-radius: 14px;
  object-fit: cover; }
.avatar { width: 96px; height: 96px; border-radius: 50%; object-fit: cover; }
.pill { display: inline-block; padding: 0 12px; border-radius: 13px; background: var(--accentTint);
  color: var(--accent); font-size: 13px; font-weight: 500; }
.secondary { color: var(--secondary); font-size: 15px; line-height: 22px; }
.error { color: var(--danger); font-size: 15px; }
.centered { padding: 12vh 12px 12px; text-align: center; }
body:has(.centered) > header { visibility: hidden; }
`;
