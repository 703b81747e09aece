import { html, trusted } from '../../shared/html.js';
import { FONTS, PALETTE } from './palette.js';

const { light, dark } = PALETTE;

// Light colours are inline, since some mail programs drop style sheets.
const STYLES = `
a { color: ${light.accent}; }
img { max-width: 100%; height: auto; border-radius: 12px; }
blockquote { margin: 16px 0; padding-left: 16px; border-left: 3px solid ${light.accent}; }
@media (prefers-color-scheme: dark) {
  .ground { background: ${dark.page} !important; }
  .sheet { background: ${dark.card} !important; color: ${dark.text} !important; }
  .quiet { color: ${dark.secondary} !important; }
  a, .sender { color: ${dark.accent} !important; }
  a.button { background: ${dark.accent} !important; color: ${dark.onAccent} !important; }
}`;

const INLINE = {
  ground: `margin:0;padding:24px 12px;background:${light.field};`,
  column: `max-width:600px;margin:0 auto;table-layout:fixed;font-family:${FONTS};`,
  sender: `padding:0 24px 16px;font-size:18px;font-weight:700;color:${light.accent};`,
  sheet: `padding:28px 24px;border-radius:14px;background:${light.card};color:${light.text};font-size:16px;line-height:26px;overflow-wrap:break-word;`,
  title: 'margin:0 0 16px;font-size:24px;line-height:30px;',
  button: `display:inline-block;margin-top:12px;padding:12px 28px;border-radius:25px;background:${light.accent};color:${light.onAccent};font-weight:600;text-decoration:none;`,
  footer: `padding:16px 24px;font-size:13px;line-height:20px;color:${light.secondary};`,
};

/** A mail's HTML part. `preview` is the line that inboxes show, and `action` is `{ label, url }`. */
export function mailLayout({ title, preview, sender = 'Lapel', body, action, footer }) {
  // prettier-ignore
  return String(html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>${trusted(STYLES)}</style>
</head>
<body class="ground" style="${INLINE.ground}">
${preview && html`<div style="display:none">${preview}</div>`}
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="${INLINE.column}">
<tr><td class="sender" style="${INLINE.sender}">${sender}</td></tr>
<tr><td class="sheet" style="${INLINE.sheet}">
<h1 dir="auto" style="${INLINE.title}">${title}</h1>
${body}
${action && html`<div><a class="button" href="${action.url}" style="${INLINE.button}">${action.label}</a></div>`}
</td></tr>
<tr><td class="quiet" style="${INLINE.footer}">${footer ?? 'Sent with Lapel.'}</td></tr>
</table>
</body>
</html>`);
}
