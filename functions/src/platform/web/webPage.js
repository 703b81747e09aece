import { html, trusted } from '../../../shared/html.js';
import { appUrl } from '../../../shared/links.js';
import { PALETTE } from '../palette.js';
import { PAGE_STYLES } from './pageStyles.js';

const TAGLINE = 'Your events, your membership and the people you meet, in one place.';

// prettier-ignore
const logo = (size) => html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}" aria-hidden="true">
<rect width="100" height="100" rx="26" fill="${PALETTE.logo.ground}"/>
<path d="M22 20H34L50 82L21 46L29 39L19 33Z" fill="${PALETTE.logo.left}"/>
<path d="M78 20H66L50 82L79 46L71 39L81 33Z" fill="${PALETTE.logo.right}"/>
<circle cx="68.5" cy="47" r="4" fill="${PALETTE.logo.pin}"/>
</svg>`;

// prettier-ignore
const previewTags = ({ title, description, imageUrl }) => html`
<meta name="description" content="${description}">
<meta property="og:site_name" content="Lapel">
<meta property="og:type" content="website">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
${imageUrl && html`<meta property="og:image" content="${imageUrl}">`}
<meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}">`;

function openInApp(link, kind) {
  const url = link.startsWith('/') ? appUrl(link) : link;
  return html`<a class="button ${kind}" href="${url}">Open in Lapel</a>`;
}

/**
 * The layout of every public page. `imageUrl` is absolute and `appLink` is an in-app path. A page's
 * own CSS goes in `styles`, as the content security policy ignores it anywhere else.
 */
export function webPage({
  title,
  description,
  imageUrl,
  indexed = false,
  appLink,
  appLinkKind = 'primary',
  styles = '',
  body,
}) {
  // prettier-ignore
  return html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(logo(32))}">
${!indexed && html`<meta name="robots" content="noindex">`}
${previewTags({ title, description: description || TAGLINE, imageUrl })}
<style>${trusted(PAGE_STYLES + styles.replaceAll('<', '\\3c '))}</style>
</head>
<body>
<header>${logo(32)}Lapel</header>
<main>${body}${appLink && openInApp(appLink, appLinkKind)}</main>
<footer>${TAGLINE}</footer>
</body>
</html>`;
}

/** A whole response that says one thing. */
export const messagePage = ({ status = 200, title, message, appLink }) => ({
  status,
  body: webPage({
    title,
    description: message,
    appLink,
    body: html`<div class="centered">
      ${logo(96)}
      <h1>${title}</h1>
      <p class="secondary">${message}</p>
    </div>`,
  }),
});

export const notFoundPage = () =>
  messagePage({
    status: 404,
    title: 'Page not found',
    message: 'The link may be incomplete or no longer in use. Ask its sender for a new one.',
  });

export const homePage = () =>
  messagePage({
    title: 'Lapel is on your phone',
    message: "Open the app for your organization's news, events and people.",
    appLink: '/',
  });
