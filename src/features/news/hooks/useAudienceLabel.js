import { parseAudience } from '@lapel/functions/shared/news/audience';
import { tierPath } from '@lapel/functions/shared/paths/core';
import { useDocument } from '../../../data';
import { useEvent } from '../../events';

export function useAudienceLabel({ orgId, audience }) {
  const { kind, tierId, eventId } = parseAudience(audience);
  const { data: tier } = useDocument(tierId && tierPath(orgId, tierId));
  const { data: event } = useEvent({ orgId, eventId });

  if (kind === 'tier') return tier ? `${tier.name} tier` : 'One tier';
  if (kind === 'event') return event ? `Registrants of ${event.title}` : "An event's registrants";
  return kind === 'members' ? 'Members in good standing' : 'Everyone';
}
