import { html } from '../../shared/html.js';
import { joinLink, thumbnailLink } from '../../shared/links.js';
import { inviteCode } from '../../shared/organization.js';
import { Refusal } from '../../shared/refusal.js';
import { messagePage, notFoundPage, webPage } from '../platform/index.js';
import { organizationWithCode } from './invites.js';

const STYLES = `
.card { margin-inline: -12px; }
.logo { width: 96px; height: 96px; border-radius: 27px; object-fit: cover; }
.code { padding-left: 6px; font-size: 32px; font-weight: 700; line-height: 42px; letter-spacing: 6px;
  -webkit-user-select: all; user-select: all; }
`;

function invitation(code, { name, logoUrl }, { publicUrl }) {
  const title = `Join ${name}`;
  const description = "You're invited to follow its news, go to its events and meet its members.";
  return webPage({
    title,
    description,
    imageUrl: logoUrl && `${publicUrl}${logoUrl}`,
    appLink: joinLink(code),
    styles: STYLES,
    body: html`<div class="centered">
      ${logoUrl && html`<img class="logo" src="${thumbnailLink(logoUrl)}" alt="" />`}
      <h1>${title}</h1>
      <p class="secondary">${description}</p>
      <div class="card">
        <span class="label">Invite code</span>
        <p class="code">${code}</p>
      </div>
      <p class="secondary">New to Lapel? Install the app, sign in and enter this code.</p>
    </div>`,
  });
}

export async function invitePage({ params }, ctx) {
  const code = inviteCode.safeParse(params.code).data;
  if (!code) return notFoundPage();

  try {
    return invitation(code, await organizationWithCode(ctx, code), ctx.settings);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // A hall on one Wi-Fi passes the limit. Its page still opens the app but confirms no code.
    if (error.reason === 'rateLimited') {
      return invitation(code, { name: 'your organization' }, ctx.settings);
    }
    const title = "This invitation can't be used";
    return messagePage({ status: 404, title, message: error.message });
  }
}
