import { orgPath, userPath } from './core.js';

export const POSTS = 'posts';
export const getPostsPath = (orgId) => `${orgPath(orgId)}/${POSTS}`;
export const getPostPath = (orgId, postId) => `${getPostsPath(orgId)}/${postId}`;

export const getPostSearchPath = (orgId) => `${orgPath(orgId)}/postSearch`;

export const getDeliveryPath = (orgId, postId) => `${orgPath(orgId)}/postDeliveries/${postId}`;

export const MAIL_RECIPIENTS = 'mailRecipients';
export const getMailRecipientsPath = (orgId, postId) =>
  `${getDeliveryPath(orgId, postId)}/${MAIL_RECIPIENTS}`;
export const getMailRecipientPath = (orgId, postId, uid) =>
  `${getMailRecipientsPath(orgId, postId)}/${uid}`;

export const MAIL_SUBSCRIPTIONS = 'mailSubscriptions';
export const getMailSubscriptionPath = (orgId, emailHash) =>
  `${MAIL_SUBSCRIPTIONS}/${orgId}_${emailHash}`;

export const getReaderStatesPath = (uid) => `${userPath(uid)}/readerStates`;
export const getReaderStatePath = (uid, orgId) => `${getReaderStatesPath(uid)}/${orgId}`;

export const POST_READS = 'postReads';
export const getPostReadsPath = (uid) => `${userPath(uid)}/${POST_READS}`;
export const getPostReadPath = (uid, orgId, postId) =>
  `${getPostReadsPath(uid)}/${orgId}_${postId}`;
