import { postLink } from '../../functions/shared/links.js';
import { getButton } from '../e2e/support/locators.mjs';

const NEWSLETTER_LINK = postLink('northshore', 'housing-newsletter');
const DRAFT_LINK = '/news/compose?postId=trees-issue';

const feedEntry = { route: 'News', as: 'ada' };
const postEntry = { route: 'Post', as: 'ada', link: NEWSLETTER_LINK };
const draftEntry = { route: 'ComposePost', as: 'nora', link: DRAFT_LINK, shows: 'Add cover' };

export default [
  { ...feedEntry, name: 'News', link: '/news', shows: 'Pinned · Announcement' },
  {
    ...feedEntry,
    name: 'Newsletters',
    link: '/news?filter=newsletters',
    shows: 'The waterfront issue',
  },
  { ...feedEntry, name: 'Unread posts', link: '/news?filter=unread', shows: 'Mark all read' },
  {
    ...feedEntry,
    name: 'Saved posts',
    link: '/news?filter=saved',
    shows: 'The safer streets issue',
  },
  {
    ...feedEntry,
    name: 'Saved posts, none',
    as: 'nora',
    link: '/news?filter=saved',
    shows: 'Nothing saved yet',
  },
  {
    name: 'Search news',
    route: 'SearchPosts',
    as: 'ada',
    link: '/news/search?text=corner',
    shows: 'The safer streets issue',
  },
  { ...postEntry, name: 'Newsletter', shows: 'Three things to know' },
  {
    ...postEntry,
    name: 'Newsletter, picture and table',
    shows: 'Mid-block',
    act: (page) => page.getByText('What changes, lot by lot').scrollIntoViewIfNeeded(),
  },
  {
    ...postEntry,
    name: 'Post, as staff',
    as: 'nora',
    link: postLink('northshore', 'board-nominations'),
    shows: 'notified',
  },
  {
    ...postEntry,
    name: 'Post, unavailable',
    link: postLink('northshore', 'missing'),
    shows: "This post isn't available",
  },
  {
    name: 'Event updates',
    route: 'EventUpdates',
    as: 'nora',
    link: '/e/northshore/cities-forward/updates',
    shows: 'Getting to Cities Forward',
  },
  { ...draftEntry, name: 'New post', link: '/news/compose', shows: 'Saves as you write' },
  { ...draftEntry, name: 'Draft' },
  {
    ...draftEntry,
    name: 'Edit a published post',
    link: '/news/compose?postId=housing-newsletter',
    shows: 'No changes yet',
    act: (page) => page.getByRole('button', { name: 'Add row' }).scrollIntoViewIfNeeded(),
  },
  {
    ...draftEntry,
    name: 'Publish',
    async act(page) {
      await getButton(page, 'Next').click();
      await page.getByRole('tab', { name: 'Schedule' }).click();
      await page.getByRole('button', { name: /^Schedule for \d+ people/ }).waitFor();
    },
  },
  {
    name: 'Drafts',
    route: 'PostDrafts',
    as: 'nora',
    link: '/news/drafts',
    shows: 'The street trees issue',
  },
  {
    name: 'Scheduled posts',
    route: 'PostDrafts',
    as: 'nora',
    link: '/news/drafts?status=scheduled',
    shows: 'The awards shortlist',
  },
  {
    name: 'Delivery',
    route: 'PostDelivery',
    as: 'nora',
    link: '/news/delivery/housing-newsletter',
    shows: 'Their mail server refused it',
  },
];
