const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }

  toJSON() {
    return this.source;
  }
}

const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (mark) => ENTITIES[mark]);

/** Marks text as markup already, such as a renderer's output. Never for what a person typed. */
export const trusted = (source) => new Markup(String(source));

export const isMarkup = (value) => value instanceof Markup;

function render(value) {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  return isMarkup(value) ? value.source : escapeHtml(value);
}

/** Escapes every value but nested markup, joins lists, and leaves out null, undefined and false. */
export const html = (parts, ...values) =>
  trusted(parts.reduce((source, part, index) => source + render(values[index - 1]) + part));
