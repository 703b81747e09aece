import { formatDateTime, formatRelative } from '@lapel/functions/shared/format';
import { POST_TYPE_LABELS } from '@lapel/functions/shared/news/post';
import { buildDraftsQuery, buildScheduledPostsQuery } from '@lapel/functions/shared/queries/news';
import { Cover, Pill, QueryList, Row, Screen, Segments } from '../../../components';
import { useNow, usePagedCollection } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useNewPostMenu } from '../hooks/useNewPostMenu';

const STATUS_OPTIONS = [
  { value: 'draft', label: 'Drafts' },
  { value: 'scheduled', label: 'Scheduled' },
];
const NO_DRAFTS = {
  icon: 'documents-outline',
  title: 'No drafts',
  hint: 'Whatever you start writing saves itself here, for all staff to work on.',
};
const NO_SCHEDULED_POSTS = {
  icon: 'time-outline',
  title: 'Nothing scheduled',
  hint: 'Choose "Schedule" when you publish a post, and it goes out by itself.',
};

function formatTimestamp({ scheduledAt, updatedAt }, { timezone, now }) {
  if (scheduledAt) return formatDateTime(scheduledAt, { timezone, withZone: true });
  return formatRelative(updatedAt, now);
}

function renderStatusPill({ isPending, status, withdrawnAt }) {
  if (isPending) return <Pill tone="neutral" label="On this phone" />;
  if (status === 'draft' && withdrawnAt) return <Pill tone="warning" label="Withdrawn" />;
  return null;
}

function DraftRow({ item: post, timezone, now, onOpen }) {
  return (
    <Row
      leading={<Cover id={post.id} path={post.coverUrl} size={52} />}
      title={post.title || 'Untitled'}
      subtitle={`${POST_TYPE_LABELS[post.type]} · ${formatTimestamp(post, { timezone, now })}`}
      trailing={renderStatusPill(post)}
      lines={2}
      onPress={() => onOpen(post.id)}
    />
  );
}

export default function PostDraftsScreen({ navigation, route }) {
  const { orgId, org } = useActiveOrg();
  const now = useNow();
  const newPostButton = useNewPostMenu({ includeDrafts: false });
  const isScheduled = route.params?.status === 'scheduled';
  const selectedStatus = isScheduled ? 'scheduled' : 'draft';
  const buildQuery = isScheduled ? buildScheduledPostsQuery : buildDraftsQuery;
  const posts = usePagedCollection(buildQuery({ orgId }));
  const openComposer = (postId) => navigation.navigate('ComposePost', { postId });

  return (
    <Screen
      title="Not published yet"
      fab={newPostButton}
      top={
        <Segments
          label="Status"
          options={STATUS_OPTIONS}
          value={selectedStatus}
          onChange={(status) => navigation.setParams({ status })}
        />
      }
    >
      <QueryList
        key={selectedStatus}
        query={posts}
        row={DraftRow}
        rowProps={{ timezone: org.timezone, now, onOpen: openComposer }}
        empty={isScheduled ? NO_SCHEDULED_POSTS : NO_DRAFTS}
      />
    </Screen>
  );
}
