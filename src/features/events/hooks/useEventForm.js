import { buildEventRecords } from '@lapel/functions/shared/events/records';
import { NO_TICKET_TYPES_MESSAGE, eventSchema } from '@lapel/functions/shared/events/schema';
import { hasTimeOrVenueChanged } from '@lapel/functions/shared/events/status';
import { refuse } from '@lapel/functions/shared/refusal';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast, useDialogs, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { buildPreviewRecords } from '../services/editorValues';
import { useConfirmPublish } from './useConfirmPublish';

const MOVE_CONFIRMATION = {
  title: 'Move this event?',
  message: 'Everyone who has registered will be told its new time or venue.',
  action: 'Move event',
  cancel: 'Keep editing',
};

/** `stored` is the live `{ event, ticketTypes }`, or null for an event that is not saved yet. */
export function useEventForm({ stored, defaultValues }) {
  const navigation = useNavigation();
  const { orgId, org } = useActiveOrg();
  const { confirm } = useDialogs();
  const confirmPublish = useConfirmPublish();
  const saveCommand = useCommand('saveEvent', { refreshes: ['searchEvents'] });
  const eventId = stored?.event.id ?? 'new';
  const [runningAction, setRunningAction] = useState(null);
  const [preview, setPreview] = useState(null);
  const form = useSchemaForm({
    schema: eventSchema,
    defaultValues,
    draftKey: `event:${orgId}:${eventId}`,
  });

  const ids = { orgId, eventId };
  const currency = stored?.event.currency ?? org.currency;

  /**
   * Resolves the saved event's ids. `runningAction` stays set after success, so the closing screen
   * doesn't report its own write.
   */
  async function saveValues(values, action) {
    setRunningAction(action);
    try {
      const revision = stored?.event.revision;
      const savedIds = stored ? ids : { orgId, eventId: form.getRequestId(values) };
      await saveCommand.run({ ...values, ...savedIds, revision, publish: action === 'publish' });
      return savedIds;
    } catch (error) {
      setRunningAction(null);
      throw error;
    }
  }

  async function saveEvent(values) {
    const savedIds = await saveValues(values, 'save');
    navigation.popTo('EventDetail', savedIds);
    toast.show(stored ? 'Changes saved.' : 'Draft saved.');
  }

  async function publishEvent(values) {
    const savedIds = await saveValues(values, 'publish');
    navigation.popTo('EventDetail', savedIds);
    toast.show('Event published.');
  }

  function confirmMove(values) {
    const hasRegistrants = stored?.event.status === 'published' && stored.event.sold > 0;
    const { event } = buildEventRecords(values, currency);
    if (!hasRegistrants || !hasTimeOrVenueChanged(stored.event, event)) return true;
    return confirm(MOVE_CONFIRMATION);
  }

  function confirmPublication(values) {
    if (values.ticketTypes.length === 0) refuse('noTickets', NO_TICKET_TYPES_MESSAGE);
    return confirmPublish(values);
  }

  function openPreview(values) {
    setPreview(buildPreviewRecords({ values, ...ids, currency, stored }));
  }

  /** Sessions and speakers belong to a stored event, so a new event is saved as a draft first. */
  function openAgendaRoute(routeName) {
    if (stored) return navigation.navigate(routeName, ids);
    const submitDraft = form.submit(async (values) => {
      const savedIds = await saveValues(values, 'save');
      navigation.setParams(savedIds);
      navigation.navigate(routeName, savedIds);
      toast.show('Draft saved.');
    });
    return submitDraft();
  }

  return {
    form,
    currency,
    runningAction,
    preview,
    openPreview: form.submit(openPreview, { keepDraft: true }),
    closePreview: () => setPreview(null),
    saveEvent: form.submit(saveEvent, { confirm: confirmMove }),
    publishEvent: form.submit(publishEvent, { confirm: confirmPublication }),
    openAgendaRoute,
  };
}
