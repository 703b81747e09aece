import { formatDateTime } from '@lapel/functions/shared/format';
import { formatPeopleCount } from '@lapel/functions/shared/text';
import {
  Card,
  Cover,
  MenuRow,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components';
import { useActiveOrg } from '../../organizations';
import MailProgress from '../components/MailProgress';
import { useAudienceLabel } from '../hooks/useAudienceLabel';
import { useDelivery } from '../hooks/useDelivery';
import { usePost } from '../hooks/usePost';

const NOT_PUBLISHED = {
  icon: 'stats-chart-outline',
  title: 'Nothing to report',
  hint: "This post isn't published.",
};

function ReadCountCard({ readCount, notifiedCount }) {
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label">Read in the app by</Text>
        <Text variant="hero">{readCount === undefined ? '…' : formatPeopleCount(readCount)}</Text>
        <ProgressBar value={readCount ?? 0} max={notifiedCount} label="Share of the audience" />
        <Text variant="secondary">Staff see how many have read a post, never who.</Text>
      </Stack>
    </Card>
  );
}

function DeliveryReport({ post, delivery, readCount }) {
  const { org } = useActiveOrg();
  const audienceLabel = useAudienceLabel(post);
  const notifiedText = `${formatPeopleCount(delivery.notifiedCount)} notified`;
  return (
    <>
      <Row
        leading={<Cover id={post.id} path={post.coverUrl} size={52} />}
        title={post.title}
        subtitle={formatDateTime(post.publishedAt, { timezone: org.timezone, withZone: true })}
        lines={3}
      />
      <ReadCountCard readCount={readCount} notifiedCount={delivery.notifiedCount} />
      <Section title="Notifications">
        <Card divided>
          <MenuRow
            icon="notifications-outline"
            title={delivery.isNotifying ? `${notifiedText} so far` : notifiedText}
            hint={audienceLabel}
          />
        </Card>
      </Section>
      {delivery.mailStatus ? <MailProgress post={post} delivery={delivery} /> : null}
    </>
  );
}

export default function PostDeliveryScreen({ route }) {
  const ids = { orgId: useActiveOrg().orgId, postId: route.params.postId };
  const postQuery = usePost(ids);
  const { delivery: deliveryQuery, readCount, refetchReadCount } = useDelivery(ids);
  const isUnpublished = postQuery.data && postQuery.data.status !== 'published';

  return (
    <Screen scroll title="Delivery" onRefresh={refetchReadCount}>
      <QueryView query={isUnpublished ? { data: null } : postQuery} empty={NOT_PUBLISHED}>
        {(post) => (
          <QueryView query={deliveryQuery} empty={NOT_PUBLISHED}>
            {(delivery) => <DeliveryReport post={post} delivery={delivery} readCount={readCount} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
