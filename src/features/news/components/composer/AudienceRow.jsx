import {
  buildEventAudience,
  buildTierAudience,
  EVERYONE_AUDIENCE,
  MEMBERS_AUDIENCE,
  parseAudience,
} from '@lapel/functions/shared/news/audience';
import { formatPeopleCount } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { MenuRow, useDialogs } from '../../../../components';
import { EventPickerSheet } from '../../../events';
import { useTiers } from '../../../organizations';
import { useAudienceLabel } from '../../hooks/useAudienceLabel';

const EVENT_CHOICE = 'event';

const buildOptions = (tiers) => [
  {
    value: EVERYONE_AUDIENCE,
    label: 'Everyone',
    hint: 'Pending and expired members too',
    icon: 'people-outline',
  },
  {
    value: MEMBERS_AUDIENCE,
    label: 'Members in good standing',
    hint: 'Active, or in the grace period',
    icon: 'ribbon-outline',
  },
  {
    value: EVENT_CHOICE,
    label: "One event's registrants",
    hint: 'Everyone with a ticket, guests too',
    icon: 'ticket-outline',
  },
  ...tiers.map((tier) => ({
    value: buildTierAudience(tier.id),
    label: `${tier.name} tier`,
    icon: 'card-outline',
  })),
];

function formatCountHint({ data, error }) {
  if (data) return formatPeopleCount(data.count);
  return error ? error.message : 'Counting…';
}

/** `count` is the read result of `countPostAudience` for `audience`. */
export default function AudienceRow({ orgId, audience, count, onChange }) {
  const { choose } = useDialogs();
  const { data: tiers = [] } = useTiers();
  const label = useAudienceLabel({ orgId, audience });
  const [isEventPickerOpen, setEventPickerOpen] = useState(false);
  const { eventId } = parseAudience(audience);

  async function chooseAudience() {
    const choice = await choose({
      title: 'Who is this for?',
      options: buildOptions(tiers),
      value: eventId ? EVENT_CHOICE : audience,
    });
    if (choice === EVENT_CHOICE) setEventPickerOpen(true);
    else if (choice) onChange(choice);
  }

  return (
    <>
      <MenuRow
        icon="people-outline"
        title={label}
        hint={formatCountHint(count)}
        label={`Audience: ${label}, ${formatCountHint(count)}`}
        onPress={chooseAudience}
      />
      <EventPickerSheet
        visible={isEventPickerOpen}
        value={eventId}
        onChange={(pickedEventId) => onChange(buildEventAudience(pickedEventId))}
        onClose={() => setEventPickerOpen(false)}
      />
    </>
  );
}
