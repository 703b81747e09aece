import { MAX_WAITING_REPLIES, REPLIES_LINK } from '@lapel/functions/shared/cards/reply';
import { Button, Card, Notice, QueryList, Screen, SwitchRow } from '../../../components';
import { useNow } from '../../../data';
import { useQuietLink } from '../../notifications';
import ReplyCard from '../components/ReplyCard';
import { useMyCard } from '../hooks/useMyCard';
import { useReplies, useReplyActions } from '../hooks/useReplies';

const EMPTY_STATE = {
  icon: 'arrow-undo-outline',
  title: 'Nothing waiting',
  hint: "When someone sends their details from your card's web page, they appear here.",
};

export default function CardRepliesScreen() {
  const myCard = useMyCard();
  const replies = useReplies();
  const now = useNow();
  const { acceptReply, dismissReplies, setAcceptsReplies } = useReplyActions();
  const replyCount = replies.data?.length ?? 0;
  useQuietLink(REPLIES_LINK);

  const header = (
    <>
      <Card divided>
        <SwitchRow
          icon="globe-outline"
          title="Let people send details"
          hint="A form on your card's web page"
          value={myCard.settings.acceptsReplies}
          disabled={!myCard.data}
          onChange={setAcceptsReplies}
        />
      </Card>
      {replyCount >= MAX_WAITING_REPLIES && (
        <Notice
          tone="warning"
          message="This list is full. Add or dismiss some people so that more can reach you."
        />
      )}
    </>
  );
  return (
    <Screen title="Details sent back">
      <QueryList
        padded
        query={replies}
        row={ReplyCard}
        rowProps={{ now, onAccept: acceptReply, onDismiss: dismissReplies }}
        empty={EMPTY_STATE}
        header={header}
        footer={
          replyCount > 1 && (
            <Button kind="plain" title="Dismiss all" onPress={() => dismissReplies(replies.data)} />
          )
        }
      />
    </Screen>
  );
}
