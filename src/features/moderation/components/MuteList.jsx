import { buildOrgMutesQuery } from '@lapel/functions/shared/queries/moderation';
import { Avatar, Button, QueryList, Row, toast } from '../../../components';
import { useCommand, usePagedCollection } from '../../../data';
import { useActiveOrg } from '../../organizations';

const NO_MUTES = {
  icon: 'mic-outline',
  title: 'Nobody is muted',
  hint: 'People you mute from a report are listed here, so you can let them post again.',
};

// `id` is the uid, which repeats when one user is muted in several rooms.
const getMuteKey = (mute) => `${mute.conversationId}/${mute.id}`;

export default function MuteList() {
  const { orgId } = useActiveOrg();
  const mutes = usePagedCollection(buildOrgMutesQuery({ orgId }));
  return <QueryList query={mutes} row={MuteRow} keyExtractor={getMuteKey} empty={NO_MUTES} />;
}

function MuteRow({ item: mute }) {
  return (
    <Row
      leading={<Avatar id={mute.userId} name={mute.name} />}
      title={mute.name}
      subtitle={`Muted in ${mute.conversationName}`}
      trailing={<UnmuteButton key={getMuteKey(mute)} mute={mute} />}
    />
  );
}

function UnmuteButton({ mute }) {
  const unmuteCommand = useCommand('unmuteSender');
  const { orgId, conversationId, userId, name } = mute;

  async function unmuteSender() {
    try {
      await unmuteCommand.run({ orgId, conversationId, userId });
      toast.show(`${name} can post again.`);
    } catch (error) {
      toast.error(error);
    }
  }

  return (
    <Button
      kind="tinted"
      size="small"
      title="Unmute"
      label={`Unmute ${name}`}
      busy={unmuteCommand.isBusy}
      onPress={unmuteSender}
    />
  );
}
