import { StyleSheet } from 'react-native';
import { Button, Inline, toast } from '../../../components';
import { useCommand } from '../../../data';
import { useConfirmPublish } from '../hooks/useConfirmPublish';
import { useOpenEventRoute } from '../hooks/useOpenEventRoute';

export default function DraftActions({ event }) {
  const ids = { orgId: event.orgId, eventId: event.id };
  const openRoute = useOpenEventRoute(ids);
  const confirmPublish = useConfirmPublish();
  const publishCommand = useCommand('publishEvent');
  const openEditor = () => openRoute('EventEditor');

  async function publishEvent() {
    if (!(await confirmPublish(event))) return;
    await publishCommand.run(ids);
    toast.show('Event published.');
  }

  return (
    <Inline>
      <Button
        kind="tinted"
        title="Edit"
        label="Edit event"
        onPress={openEditor}
        style={styles.button}
      />
      <Button
        title="Publish"
        disabled={event.ticketQuantity === 0}
        busy={publishCommand.isBusy}
        onPress={() => publishEvent().catch(toast.error)}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
