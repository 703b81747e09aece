import { getDueDate } from '@lapel/functions/shared/contacts/followUps';
import { addDays } from '@lapel/functions/shared/dates';
import { useState } from 'react';
import { Button, DateSheet, IconTile, MenuRow, Row, toast } from '../../../../components';
import { useToday } from '../../../../data';
import { useAskForPush } from '../../../notifications';
import { useContactActions } from '../../hooks/useContactActions';
import { useUndoableActions } from '../../hooks/useUndoableActions';
import {
  formatShortDate,
  getDueStatus,
  getFollowUpPresets,
  PUSH_REASON,
} from '../../services/followUps';

export default function FollowUpRow({ contact }) {
  const today = useToday();
  const askForPush = useAskForPush();
  const { updateContact } = useContactActions();
  const { updateContacts } = useUndoableActions();
  const [sheetMode, setSheetMode] = useState(null);
  const dueDate = getDueDate(contact);
  const isSnoozing = sheetMode === 'snooze';

  function handleDone() {
    updateContacts([contact], () => ({ followUpAt: null, followedUpOn: today }), 'Follow-up done');
  }

  function handleSheetClosed() {
    if (contact.followUpAt) askForPush(PUSH_REASON);
  }

  return (
    <>
      {dueDate ? (
        <DueDateRow
          dueDate={dueDate}
          today={today}
          onEdit={() => setSheetMode('edit')}
          onSnooze={() => setSheetMode('snooze')}
          onDone={handleDone}
        />
      ) : (
        <MenuRow
          icon="alarm-outline"
          title="Set a follow-up"
          hint="Get a reminder that morning"
          onPress={() => setSheetMode('edit')}
        />
      )}
      <DateSheet
        visible={sheetMode !== null}
        title={isSnoozing ? 'Snooze until' : 'Follow up on'}
        value={isSnoozing ? null : contact.followUpAt}
        min={isSnoozing ? addDays(today, 1) : today}
        presets={getFollowUpPresets(today)}
        clearable
        onChange={(followUpAt) => updateContact(contact, { followUpAt }).catch(toast.error)}
        onClose={() => setSheetMode(null)}
        onClosed={handleSheetClosed}
      />
    </>
  );
}

function DueDateRow({ dueDate, today, onEdit, onSnooze, onDone }) {
  const status = getDueStatus(dueDate, today);
  return (
    <Row
      leading={<IconTile icon="alarm-outline" />}
      title="Follow up"
      subtitle={`${formatShortDate(dueDate, today)} · ${status.label}`}
      subtitleTone={status.tone}
      lines={2}
      onPress={onEdit}
      trailing={
        <>
          {dueDate <= today && (
            <Button kind="neutral" size="small" title="Snooze" onPress={onSnooze} />
          )}
          <Button kind="tinted" size="small" title="Done" onPress={onDone} />
        </>
      }
    />
  );
}
