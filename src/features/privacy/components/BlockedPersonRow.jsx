import { formatDate } from '@lapel/functions/shared/format';
import { Avatar, Button, Row, useDialogs } from '../../../components';
import { useBlockActions } from '../hooks/useBlockActions';

export default function BlockedPersonRow({ item: block }) {
  const { confirm } = useDialogs();
  const { unblockPerson } = useBlockActions();
  const { id: userId, name, createdAt } = block;

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: `Unblock ${name}?`,
      message: "You'll see each other again. If you had shared your card, they get it back.",
      action: 'Unblock',
    });
    if (isConfirmed) await unblockPerson({ userId, name });
  }

  return (
    <Row
      leading={<Avatar id={userId} name={name} />}
      title={name}
      subtitle={`Blocked ${formatDate(createdAt)}`}
      trailing={
        <Button
          kind="tinted"
          size="small"
          title="Unblock"
          label={`Unblock ${name}`}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
