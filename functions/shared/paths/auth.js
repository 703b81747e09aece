/** Whose an address is. Encoded, because an address may hold a slash. */
export const addressPath = (email) => `addresses/${encodeURIComponent(email)}`;

export const emailCodePath = (purpose, email) =>
  `emailCodes/${purpose}_${encodeURIComponent(email)}`;
