/** Returns up to two details that distinguish contacts with equal names. None repeats `name`. */
export function formatContactSummary({ name, jobTitle, company, emails, phones }) {
  const details = [company || jobTitle, emails[0], phones[0]];
  return details
    .filter((detail) => detail && detail !== name)
    .slice(0, 2)
    .join(' · ');
}
