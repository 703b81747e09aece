import { buildCard } from '@lapel/functions/shared/cards/card';
import { PLAIN_CARD_STYLE } from '@lapel/functions/shared/cards/designs';
import { parseLinkOwner } from '@lapel/functions/shared/cards/links';
import { isRefusal, useCommandQuery } from '../../../data';

/**
 * A read result of `{ ownerId, card, isExchanged }` for a card link's route `params`. Until the
 * server answers, the link's fragment supplies a name-only card marked `isPartial`.
 */
export function useLinkedCard(params) {
  const preview = useCommandQuery('previewCard', { token: params.token }, { gcTime: 0 });
  const owner = parseLinkOwner(params);
  if (preview.data || isRefusal(preview.error) || !owner) return preview;

  const card = buildCard({ user: { name: owner.name }, settings: PLAIN_CARD_STYLE });
  return { ...preview, data: { ownerId: owner.ownerId, card, isPartial: true } };
}
