// Announcements and newsletters: drafts, publishing, audiences, delivery, search and public pages.
import { countPostAudience, countPostReads } from './audience.js';
import { handleAuthorChange, updatePostAuthor } from './authors.js';
import { deliverPost } from './delivery.js';
import { deletePostDraft, duplicatePost, savePostDraft, startNewsletter } from './drafts.js';
import { mailPost, retryPostMail, sendPostTestMail } from './mailing.js';
import { personalData } from './personalData.js';
import { renderPostPage, viewPublicPost } from './publicPost.js';
import {
  editPublishedPost,
  pinPost,
  publishDuePosts,
  publishPost,
  unschedulePost,
  withdrawPost,
} from './publishing.js';
import { searchPosts } from './search.js';
import { getMailSubscription, setMailSubscription, subscriptionPages } from './subscriptions.js';

export const area = {
  commands: {
    savePostDraft,
    deletePostDraft,
    duplicatePost,
    startNewsletter,
    publishPost,
    editPublishedPost,
    unschedulePost,
    withdrawPost,
    pinPost,
    countPostAudience,
    countPostReads,
    sendPostTestMail,
    retryPostMail,
    searchPosts,
    viewPublicPost,
    getMailSubscription,
    setMailSubscription,
  },
  triggers: { 'users/{uid}': handleAuthorChange },
  jobs: { deliverPost, mailPost, updatePostAuthor },
  sweeps: { publishDuePosts },
  pages: { 'GET /p/:orgId/:postId': renderPostPage, ...subscriptionPages },
  personalData,
};
