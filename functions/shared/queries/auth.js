import { EMAIL_CODES } from '../paths/auth.js';

export const expiredEmailCodes = ({ now }) => ({
  path: EMAIL_CODES,
  where: [['expiresAt', '<=', now]],
  limit: 400,
});
