import { buildMailRecipientsQuery } from '@lapel/functions/shared/queries/news';
import { formatCount } from '@lapel/functions/shared/text';
import {
  Avatar,
  Button,
  Card,
  Inline,
  Notice,
  ProgressBar,
  Row,
  Section,
  Stack,
  Text,
  toast,
} from '../../../components';
import { useCommand, usePagedCollection } from '../../../data';
import { useTheme } from '../../../theme';

const FAILURE_PAGE_SIZE = 25;
const MIN_STATISTIC_WIDTH = 80;
const ZERO_COUNTS = { queued: 0, sent: 0, failed: 0, unsubscribed: 0 };
const FAILURE_LABELS = {
  rejected: 'Their mail server refused it',
  unavailable: "The mail server couldn't take it",
};

function Statistic({ label, count, tone }) {
  const { fontScale } = useTheme();
  return (
    <Stack accessible gap={0} style={{ flexGrow: 1, flexBasis: MIN_STATISTIC_WIDTH * fontScale }}>
      <Text variant="title" tone={tone}>
        {formatCount(count)}
      </Text>
      <Text variant="secondary">{label}</Text>
    </Stack>
  );
}

function FailureList({ orgId, postId, canRetry }) {
  const failures = usePagedCollection(
    buildMailRecipientsQuery({ orgId, postId, status: 'failed', limit: FAILURE_PAGE_SIZE }),
  );
  const retryCommand = useCommand('retryPostMail');
  const retryAction = {
    title: 'Try again',
    onPress: () => retryCommand.run({ orgId, postId }).catch(toast.error),
  };

  return (
    <Section title="Not delivered" action={canRetry && retryAction}>
      {failures.data?.map(({ userId, name, failure }) => (
        <Row
          key={userId}
          leading={<Avatar id={userId} name={name} />}
          title={name}
          subtitle={FAILURE_LABELS[failure]}
        />
      ))}
      {failures.hasMore && (
        <Button
          kind="plain"
          title="Show more"
          busy={failures.isLoadingMore}
          onPress={failures.loadMore}
        />
      )}
    </Section>
  );
}

function formatProgress({ mailStatus, mailCounts }) {
  if (!mailCounts) return 'Getting ready to send…';
  const { queued, sent, failed } = mailCounts;
  const progress = `${formatCount(sent)} of ${formatCount(queued + sent + failed)} sent`;
  return mailStatus === 'done' ? `Finished: ${progress}` : `Sending: ${progress}`;
}

export default function MailProgress({ post, delivery }) {
  const { queued, sent, failed, unsubscribed } = delivery.mailCounts ?? ZERO_COUNTS;
  return (
    <>
      <Section title="Email">
        <Card>
          <Stack>
            <Text variant="rowTitle">{formatProgress(delivery)}</Text>
            <ProgressBar
              value={sent + failed}
              max={queued + sent + failed}
              label="Email progress"
            />
            <Inline wrap align="flex-start">
              <Statistic label="Sent" count={sent} />
              <Statistic label="Failed" count={failed} tone={failed > 0 ? 'danger' : 'text'} />
              <Statistic label="Unsubscribed" count={unsubscribed} />
            </Inline>
          </Stack>
        </Card>
      </Section>
      {delivery.mailStatus === 'waiting' && (
        <Notice
          tone="warning"
          message="The mail server isn't taking the rest right now. Lapel keeps trying for several hours."
        />
      )}
      {failed > 0 && (
        <FailureList
          orgId={post.orgId}
          postId={post.id}
          canRetry={delivery.mailStatus === 'done'}
        />
      )}
    </>
  );
}
