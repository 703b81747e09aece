import { html } from '../../shared/html.js';
import { CODE_MINUTES } from '../../shared/signIn.js';
import { mailLayout } from '../platform/index.js';

export const CODE_PURPOSES = {
  signIn: { name: 'Lapel sign-in code', effect: 'sign in' },
  deleteAccount: {
    name: 'code to delete your Lapel account',
    effect: 'delete your account for good',
  },
};

const CODE_STYLE =
  'margin:24px 0 0;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;';
const CAUTION = "Don't share this code. If you didn't ask for it, you can ignore this email.";

export function codeMail({ code, purpose }) {
  const { name, effect } = CODE_PURPOSES[purpose];
  const instruction = `Enter this code in Lapel to ${effect}. It works once, for ${CODE_MINUTES} minutes.`;
  return {
    subject: `${code} is your ${name}`,
    text: [instruction, code, CAUTION].join('\n\n'),
    html: mailLayout({
      title: `Your ${name}`,
      preview: instruction,
      body: html`<p>${instruction}</p>
        <p style="${CODE_STYLE}">${code}</p>`,
      footer: CAUTION,
    }),
  };
}
