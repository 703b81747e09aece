// What every area builds on. Nothing here imports an area, so any of them may load first.
export { affiliated, anyone, inStanding, signedIn, staff } from './access.js';
export { createBatchQueue } from './batchQueue.js';
export { command } from './commands.js';
export { cancelJob, rescheduleJob, startJob } from './jobs.js';
export { PermanentFailure } from './failures.js';
export { queueMail } from './mail.js';
export { mailLayout } from './mailLayout.js';
export { limit } from './rateLimit.js';
export { findInChunks, getNextCursor, hasChangedFields, hasFieldValues } from './records.js';
export { prefixMap, searchByWords } from './search.js';
export { arrayRemove, arrayUnion, deleteField, increment, pathOf, serverTime } from './store.js';
export { hashOf, randomToken } from './tokens.js';
export { messagePage, notFoundPage, webPage } from './web/webPage.js';
export { formatColorVariables, PALETTE } from './palette.js';
