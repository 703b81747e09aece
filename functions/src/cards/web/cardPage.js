import { listContactMethods } from '../../../shared/cards/card.js';
import { buildCardTheme } from '../../../shared/cards/designs.js';
import { getVCardLink } from '../../../shared/cards/links.js';
import { html } from '../../../shared/html.js';
import { appUrl, cardLink } from '../../../shared/links.js';
import { roleLine } from '../../../shared/profile.js';
import { webPage } from '../../platform/index.js';
import { renderCardFace } from './cardFace.js';
import { renderIcon, renderIconTile } from './icons.js';
import { renderReplySection } from './replyForm.js';
import { buildCardStyles } from './styles.js';

const renderContactMethod = ({ type, label, text, url }) =>
  html`<li>
    <a class="row" href="${url}" rel="nofollow ugc">
      ${renderIconTile(type)}
      <span class="row-text"><strong>${text}</strong><small>${label}</small></span>
    </a>
  </li>`;

/** `formState` is `{ values, errors }` after a rejected reply, and `{ isSent }` after a saved one. */
export function renderCardPage({ token, card, settings }, { publicUrl }, formState = {}) {
  const theme = buildCardTheme(card);
  const contactMethods = listContactMethods(card);
  return webPage({
    title: card.name,
    description: roleLine(card) || card.headline || 'Business card',
    imageUrl: card.photoUrl && `${publicUrl}${card.photoUrl}`,
    styles: buildCardStyles(card.accent, theme.colors),
    body: html`
      ${renderCardFace(card, theme)}
      ${card.headline && html`<p class="headline" dir="auto">${card.headline}</p>`}
      <div class="actions">
        <a class="button" href="${getVCardLink(token)}">${renderIcon('download')}Save contact</a>
        <a class="button tinted" href="${appUrl(cardLink(token))}">Open in Lapel</a>
      </div>
      ${
        contactMethods.length > 0 &&
        html`<ul class="card">
          ${contactMethods.map(renderContactMethod)}
        </ul>`
      }
      ${settings.acceptsReplies && renderReplySection({ token, ownerName: card.name, ...formState })}
    `,
  });
}
