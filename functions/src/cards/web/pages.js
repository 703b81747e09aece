import { cardToken, getBrowserLink, getVCardLink } from '../../../shared/cards/links.js';
import { replySchema } from '../../../shared/cards/reply.js';
import { writeCardVCard } from '../../../shared/cards/vCard.js';
import { safeFileName } from '../../../shared/fileName.js';
import { cardLink } from '../../../shared/links.js';
import { Refusal, refuse } from '../../../shared/refusal.js';
import { VCARD_MIME_TYPE } from '../../../shared/vcard/index.js';
import { messagePage } from '../../platform/index.js';
import { findCardByToken } from '../cardStore.js';
import { readCardPhoto } from '../photo.js';
import { saveReply } from '../replies.js';
import { renderCardPage } from './cardPage.js';

/** Calls `handler({ token, ownerId, card, settings }, request, ctx)` if the card is still shared. */
const createCardHandler = (handler) => async (request, ctx) => {
  const { token } = request.params;
  if (!cardToken.safeParse(token).success) return null;

  const owner = await findCardByToken(ctx.store, token);
  if (owner) return handler({ ...owner, token }, request, ctx);
  return messagePage({
    status: 410,
    title: 'This card is no longer shared',
    message: 'Ask its owner for a new link or code.',
  });
};

const serveCardPage = (owner, request, ctx) => renderCardPage(owner, ctx.settings);

/** RFC 6266: `filename*` carries the UTF-8 name, and `filename` is the ASCII fallback. */
function formatAttachmentHeader(fileName) {
  const encodedName = encodeURIComponent(fileName).replaceAll("'", '%27');
  return `attachment; filename="contact.vcf"; filename*=UTF-8''${encodedName}`;
}

async function serveVCard({ ownerId, card }, request, ctx) {
  const photoBase64 = await readCardPhoto(ctx, { ownerId, photoUrl: card.photoUrl });
  return {
    type: `${VCARD_MIME_TYPE}; charset=utf-8`,
    headers: {
      'Content-Disposition': formatAttachmentHeader(safeFileName(`${card.name}.vcf`)),
      'X-Robots-Tag': 'noindex',
    },
    body: writeCardVCard(card, photoBase64),
  };
}

async function receiveReply(owner, { body: values }, ctx) {
  if (!owner.settings.acceptsReplies) {
    refuse('forbidden', `${owner.card.name} isn't collecting details through this card.`);
  }
  const buildResponse = (status, formState) => ({
    status,
    body: renderCardPage(owner, ctx.settings, formState),
  });

  const { data: reply, error: parseError } = replySchema.safeParse(values);
  if (parseError) {
    const entries = parseError.issues.map(({ path, message }) => [path[0] ?? 'form', message]);
    return buildResponse(400, { values, errors: Object.fromEntries(entries) });
  }
  try {
    await saveReply(ctx, { ownerId: owner.ownerId, reply });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return buildResponse(429, { values, errors: { form: error.message } });
  }
  return buildResponse(200, { isSent: true });
}

export const pages = {
  [`GET ${cardLink(':token')}`]: createCardHandler(serveCardPage),
  [`GET ${getBrowserLink(':token')}`]: createCardHandler(serveCardPage),
  [`POST ${getBrowserLink(':token')}`]: createCardHandler(receiveReply),
  [`GET ${getVCardLink(':token')}`]: createCardHandler(serveVCard),
};
