import { html } from '../../../shared/html.js';

// Stroked outlines on a 24-point grid. The page's security policy allows no icon font.
const ICON_PATHS = {
  phone:
    'M9 2.5h6A2.5 2.5 0 0 1 17.5 5v14a2.5 2.5 0 0 1-2.5 2.5H9A2.5 2.5 0 0 1 6.5 19V5A2.5 2.5 0 0 1 9 2.5zM11 18h2',
  email: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM6 9l6 4.5L18 9',
  website: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0h18M12 3c-5 5-5 13 0 18c5-5 5-13 0-18',
  social: 'M9.5 7H7.5a5 5 0 0 0 0 10h2M14.5 7h2a5 5 0 0 1 0 10h-2M8 12h8',
  download: 'M12 4v11M7.5 11l4.5 4.5l4.5-4.5M5 20h14',
  reply: 'M9 6l-5 5l5 5M4 11h10a6 6 0 0 1 6 6v1',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevron: 'M6 9l6 6l6-6',
  badge: 'M12 3l8 3v5c0 5-3.5 8.5-8 10c-4.5-1.5-8-5-8-10V6zM8.5 12l2.5 2.5l4.5-5',
};

export const renderIcon = (name) =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;

export const renderIconTile = (name) => html`<span class="tile">${renderIcon(name)}</span>`;
