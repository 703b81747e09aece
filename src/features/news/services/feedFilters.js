import { formatDate } from '@lapel/functions/shared/format';

export const FEED_FILTERS = {
  all: {
    label: 'All',
    emptyState: {
      icon: 'newspaper-outline',
      title: 'No news yet',
      hint: 'Announcements and newsletters will appear here.',
    },
  },
  announcements: {
    label: 'Announcements',
    postType: 'announcement',
    emptyState: {
      icon: 'megaphone-outline',
      title: 'No announcements yet',
      hint: "You'll be notified when there is one.",
    },
  },
  newsletters: {
    label: 'Newsletters',
    postType: 'newsletter',
    emptyState: {
      icon: 'newspaper-outline',
      title: 'No newsletters yet',
      hint: 'Every issue will be kept here, month by month.',
    },
  },
  unread: {
    label: 'Unread',
    emptyState: {
      icon: 'checkmark-done-outline',
      title: "You're all caught up",
      hint: 'New posts stay here until you open them.',
    },
  },
  saved: {
    label: 'Saved',
    emptyState: {
      icon: 'bookmark-outline',
      title: 'Nothing saved yet',
      hint: 'Tap the bookmark on a post to keep it here and read it offline.',
    },
  },
};

export const FEED_FILTER_OPTIONS = Object.entries(FEED_FILTERS).map(([value, { label }]) => ({
  value,
  label,
}));

/** Sets `monthHeading` on the first post of each month. `posts` are ordered by `publishedAt`. */
export function addMonthHeadings(posts, timezone) {
  const months = posts.map((post) =>
    formatDate(post.publishedAt, { style: 'monthYear', timezone }),
  );
  return posts.map((post, index) => {
    const startsMonth = months[index] !== months[index - 1];
    return startsMonth ? { ...post, monthHeading: months[index] } : post;
  });
}
