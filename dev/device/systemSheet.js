import './systemSheet.css';

function createElement(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.filter(Boolean));
  return node;
}

/**
 * Draws, over the app, what a phone's system would show. `action` is `{ label, href, download }`
 * or `{ label, onclick }`, and `secondaryAction` is `{ label, onclick }`. Resolves once the sheet
 * has closed.
 */
export function showSystemSheet({ name, title, lines = [], imageUrl, action, secondaryAction }) {
  const { label, ...behaviour } = action ?? {};
  const sheet = createElement(
    'dialog',
    { className: 'system-sheet', role: 'dialog', ariaLabel: name },
    createElement('h2', {}, name),
    createElement(
      'section',
      {},
      imageUrl && createElement('img', { src: imageUrl, alt: '' }),
      title && createElement('strong', {}, title),
      ...lines.filter(Boolean).map((line) => createElement('p', {}, line)),
    ),
    createElement(
      'footer',
      { onclick: () => sheet.close() },
      createElement('button', {}, 'Close'),
      secondaryAction &&
        createElement('button', { onclick: secondaryAction.onclick }, secondaryAction.label),
      action &&
        createElement(action.href ? 'a' : 'button', { className: 'main', ...behaviour }, label),
    ),
  );
  document.body.append(sheet);
  sheet.showModal();
  return new Promise((resolve) => sheet.addEventListener('close', () => resolve(sheet.remove())));
}
