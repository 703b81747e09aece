export { accountIdFor, createAccount } from './accounts.js';

export const area = {};
