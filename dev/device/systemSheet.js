import './systemSheet.css';

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.filter(Boolean));
  return node;
}

/**
 * Draws, over the app, what a phone's system would show. `action` is `{ label, href, download }`
 * or `{ label, onclick }`. Resolves once the sheet has closed.
 */
export function showSystemSheet({ name, title, lines = [], imageUrl, action }) {
  const { label, ...behaviour } = action ?? {};
  const sheet = element(
    'dialog',
    { className: 'system-sheet', role: 'dialog', ariaLabel: name },
    element('h2', {}, name),
    element(
      'section',
      {},
      imageUrl && element('img', { src: imageUrl, alt: '' }),
      title && element('strong', {}, title),
      ...lines.filter(Boolean).map((line) => element('p', {}, line)),
    ),
    element(
      'footer',
      { onclick: () => sheet.close() },
      element('button', {}, 'Close'),
      action && element(action.href ? 'a' : 'button', { className: 'main', ...behaviour }, label),
    ),
  );
  document.body.append(sheet);
  sheet.showModal();
  return new Promise((resolve) => sheet.addEventListener('close', () => resolve(sheet.remove())));
}
