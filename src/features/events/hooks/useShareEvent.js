import { formatVenueTime } from '@lapel/functions/shared/events/labels';
import { eventLink } from '@lapel/functions/shared/links';
import { joinLabels } from '@lapel/functions/shared/text';
import { toast } from '../../../components';
import { useDevice, useServices } from '../../../data';

export function useShareEvent() {
  const device = useDevice();
  const { publicUrl } = useServices().settings;

  return function shareEvent(event) {
    const lines = [
      event.title,
      joinLabels(formatVenueTime(event, Date.now()), event.venueName),
      `${publicUrl}${eventLink(event.orgId, event.id)}`,
    ];
    return device.share.text({ title: event.title, message: lines.join('\n') }).catch(toast.error);
  };
}
