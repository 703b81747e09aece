/** Whose an address is. Encoded, because an address may hold a slash. */
export const addressPath = (email) => `addresses/${encodeURIComponent(email)}`;

export const EMAIL_CODES = 'emailCodes';
export const emailCodePath = (purpose, email) =>
  `${EMAIL_CODES}/${purpose}_${encodeURIComponent(email)}`;
