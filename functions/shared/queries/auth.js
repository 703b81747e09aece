export const storage = { emailCodes: { expires: true } };
