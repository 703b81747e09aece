import ComposePostScreen from './screens/ComposePostScreen';
import EventUpdatesScreen from './screens/EventUpdatesScreen';
import NewsScreen from './screens/NewsScreen';
import PostDeliveryScreen from './screens/PostDeliveryScreen';
import PostDraftsScreen from './screens/PostDraftsScreen';
import PostScreen from './screens/PostScreen';
import SearchPostsScreen from './screens/SearchPostsScreen';

export default [
  { name: 'News', getComponent: () => NewsScreen, path: 'news', access: 'member' },
  {
    name: 'SearchPosts',
    getComponent: () => SearchPostsScreen,
    path: 'news/search',
    access: 'member',
  },
  // A public post also opens for a user with no organization.
  { name: 'Post', getComponent: () => PostScreen, path: 'p/:orgId/:postId', access: 'person' },
  {
    name: 'EventUpdates',
    getComponent: () => EventUpdatesScreen,
    path: 'e/:orgId/:eventId/updates',
    access: 'member',
  },
  {
    name: 'ComposePost',
    getComponent: () => ComposePostScreen,
    path: 'news/compose',
    access: 'staff',
  },
  {
    name: 'PostDrafts',
    getComponent: () => PostDraftsScreen,
    path: 'news/drafts',
    access: 'staff',
  },
  {
    name: 'PostDelivery',
    getComponent: () => PostDeliveryScreen,
    path: 'news/delivery/:postId',
    access: 'staff',
  },
];
