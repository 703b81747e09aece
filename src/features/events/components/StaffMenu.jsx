import { useState } from 'react';
import { IconButton } from '../../../components';
import { useStaffMenu } from '../hooks/useStaffMenu';
import CancelEventSheet from './CancelEventSheet';

export default function StaffMenu({ event }) {
  const [isCancelOpen, setCancelOpen] = useState(false);
  const { openMenu, isBusy } = useStaffMenu(event, { onCancelEvent: () => setCancelOpen(true) });
  return (
    <>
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
