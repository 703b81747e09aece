const labelled = (values, key) => (values ?? []).map((value) => ({ label: 'work', [key]: value }));
const valuesOf = (items, key) => (items ?? []).map((item) => item[key]).filter(Boolean);

export function toAddressBookEntry({ name, company, jobTitle, emails, phones, urls }) {
  const words = name.trim().split(/\s+/);
  const lastName = words.length > 1 ? words.pop() : '';
  return {
    contactType: 'person',
    name,
    firstName: words.join(' '),
    lastName,
    company: company ?? '',
    jobTitle: jobTitle ?? '',
    emails: labelled(emails, 'email'),
    phoneNumbers: labelled(phones, 'number'),
    urlAddresses: labelled(urls, 'url'),
  };
}

export function fromAddressBookEntry(entry) {
  return {
    id: entry.id,
    name: entry.name ?? '',
    company: entry.company ?? '',
    jobTitle: entry.jobTitle ?? '',
    emails: valuesOf(entry.emails, 'email'),
    phones: valuesOf(entry.phoneNumbers, 'number'),
    urls: valuesOf(entry.urlAddresses, 'url'),
  };
}
