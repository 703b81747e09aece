import ComposePostScreen from './screens/ComposePostScreen';
import EventUpdatesScreen from './screens/EventUpdatesScreen';
import NewsScreen from './screens/NewsScreen';
import PostDeliveryScreen from './screens/PostDeliveryScreen';
import PostDraftsScreen from './screens/PostDraftsScreen';
import PostScreen from './screens/PostScreen';
import SearchPostsScreen from './screens/SearchPostsScreen';

export default [
  { name: 'News', component: NewsScreen, path: 'news', access: 'member' },
  { name: 'SearchPosts', component: SearchPostsScreen, path: 'news/search', access: 'member' },
  // A public post also opens for a user with no organization.
  { name: 'Post', component: PostScreen, path: 'p/:orgId/:postId', access: 'person' },
  {
    name: 'EventUpdates',
    component: EventUpdatesScreen,
    path: 'e/:orgId/:eventId/updates',
    access: 'member',
  },
  { name: 'ComposePost', component: ComposePostScreen, path: 'news/compose', access: 'staff' },
  { name: 'PostDrafts', component: PostDraftsScreen, path: 'news/drafts', access: 'staff' },
  {
    name: 'PostDelivery',
    component: PostDeliveryScreen,
    path: 'news/delivery/:postId',
    access: 'staff',
  },
];
