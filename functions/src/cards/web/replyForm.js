import { getBrowserLink } from '../../../shared/cards/links.js';
import { MAX_REPLY_LENGTHS } from '../../../shared/cards/reply.js';
import { html } from '../../../shared/html.js';
import { renderIcon, renderIconTile } from './icons.js';

const FIELDS = [
  { name: 'name', label: 'Your name', type: 'text', autocomplete: 'name', isRequired: true },
  { name: 'email', label: 'Email', type: 'email', autocomplete: 'email' },
  { name: 'phone', label: 'Phone', type: 'tel', autocomplete: 'tel' },
  { name: 'company', label: 'Company (optional)', type: 'text', autocomplete: 'organization' },
  { name: 'message', label: 'Message (optional)', type: 'textarea' },
];

// prettier-ignore
function renderControl({ name, type, autocomplete, isRequired }, value, error) {
  const attributes = html`id="${name}" name="${name}" maxlength="${MAX_REPLY_LENGTHS[name]}"
    ${isRequired && 'required'} ${error && html`aria-invalid="true" aria-describedby="${name}-error"`}`;
  if (type === 'textarea') return html`<textarea ${attributes} rows="3">${value}</textarea>`;
  return html`<input ${attributes} type="${type}" autocomplete="${autocomplete}" value="${value}">`;
}

function renderField(field, values, errors) {
  const { name, label } = field;
  const value = typeof values[name] === 'string' ? values[name] : '';
  const error = errors[name];
  return html`<label for="${name}">${label}</label> ${renderControl(field, value, error)}
    ${error && html`<p class="error" id="${name}-error" role="alert">${error}</p>`}`;
}

const renderConfirmation = (ownerName) =>
  html`<div class="card" id="reply" role="status">
    <div class="row">
      ${renderIconTile('check')}
      <span class="row-text"
        ><strong>Details sent</strong
        ><small>${ownerName} can now add you as a contact.</small></span
      >
    </div>
  </div>`;

export function renderReplySection({ token, ownerName, isSent, values = {}, errors }) {
  if (isSent) return renderConfirmation(ownerName);
  return html`<details class="card" id="reply" ${errors && 'open'}>
    <summary class="row">
      ${renderIconTile('reply')}
      <span class="row-text"
        ><strong>Send your details back</strong><small>No app or account needed</small></span
      >
      ${renderIcon('chevron')}
    </summary>
    <form method="post" action="${getBrowserLink(token)}#reply">
      ${errors?.form && html`<p class="error" role="alert">${errors.form}</p>`}
      ${FIELDS.map((field) => renderField(field, values, errors ?? {}))}
      <small>Only ${ownerName} will see these details.</small>
      <button class="button">Send my details</button>
    </form>
  </details>`;
}
