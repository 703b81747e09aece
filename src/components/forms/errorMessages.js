/** Stands in for zod's own wording, which is meant for programmers. */
export const plainMessage = ({ input }) =>
  input === undefined || input === null || input === '' ? 'Fill this in.' : 'Check this entry.';

/** The errors of a list or an object are nested under its keys. */
export const firstMessage = (errors) =>
  typeof errors.message === 'string'
    ? errors.message
    : firstMessage(Object.values(errors).find(Boolean));
