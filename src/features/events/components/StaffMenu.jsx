import { isCheckInOpen } from '@lapel/functions/shared/checkin/admission';
import { useState } from 'react';
import { IconButton } from '../../../components';
import { useNow } from '../../../data';
import { useOpenEventRoute } from '../hooks/useOpenEventRoute';
import { useStaffMenu } from '../hooks/useStaffMenu';
import CancelEventSheet from './CancelEventSheet';

export default function StaffMenu({ event }) {
  const [isCancelOpen, setCancelOpen] = useState(false);
  const { openMenu, isBusy } = useStaffMenu(event, { onCancelEvent: () => setCancelOpen(true) });
  const openRoute = useOpenEventRoute({ orgId: event.orgId, eventId: event.id });
  const now = useNow();
  return (
    <>
      {isCheckInOpen(event, now) && (
        <IconButton icon="scan-outline" label="Scan tickets" onPress={() => openRoute('CheckIn')} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label="Manage event"
        disabled={isBusy}
        onPress={openMenu}
      />
      <CancelEventSheet event={event} visible={isCancelOpen} onClose={() => setCancelOpen(false)} />
    </>
  );
}
