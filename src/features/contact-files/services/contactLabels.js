/** Returns up to two details that tell `contact` from a namesake, without repeating its name. */
export function formatContactSummary({ name, jobTitle, company, emails, phones }) {
  const details = [company || jobTitle, emails[0], phones[0]];
  return details
    .filter((detail) => detail && detail !== name)
    .slice(0, 2)
    .join(' · ');
}
