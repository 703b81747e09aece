import { hasLongName, listRoleLines } from '../../../shared/cards/face.js';
import { html } from '../../../shared/html.js';
import { initialsOf } from '../../../shared/initials.js';
import { thumbnailLink } from '../../../shared/links.js';
import { renderIcon } from './icons.js';

const renderShape = ({ path, fill = 'none', stroke = 'none' }) =>
  html`<path d="${path}" fill="${fill}" stroke="${stroke}" />`;

const renderLayer = ({ corner, width, height, shapes }) =>
  html`<svg class="art ${corner}" width="${width}" height="${height}" aria-hidden="true">
    ${shapes.map(renderShape)}
  </svg>`;

const renderImage = (path) => html`<img src="${thumbnailLink(path)}" alt="" />`;

const renderBadge = ({ name, logoUrl }) =>
  html`<div class="badge">
    ${logoUrl ? renderImage(logoUrl) : renderIcon('badge')}<span>${name}</span>
  </div>`;

/** The web counterpart of the app's CardFace. The page lists the contact details below it. */
export function renderCardFace(card, { layout, layers }) {
  return html`<div class="face ${layout}-layout">
    ${layers.map(renderLayer)}
    <div class="face-header">
      <div class="photo" aria-hidden="true">
        ${card.photoUrl ? renderImage(card.photoUrl) : initialsOf(card.name)}
      </div>
      ${card.badge && renderBadge(card.badge)}
    </div>
    <div class="identity">
      <h1 class="${hasLongName(card) && 'long-name'}"><bdi>${card.name}</bdi></h1>
      ${card.pronouns && html`<span class="pronouns">${card.pronouns}</span>`}
      ${listRoleLines(card).map((line) => html`<p>${line}</p>`)}
    </div>
  </div>`;
}
