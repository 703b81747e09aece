import * as Contacts from 'expo-contacts/legacy';
import { fromAddressBookEntry, toAddressBookEntry } from './addressBookEntry';
import { requirePermission } from './guards';

/** A person is `{ name, company, jobTitle, emails, phones, urls }`, the last three lists of text. */
export const addressBook = {
  /** Opens the system's new-contact form, filled in. */
  async save(person) {
    requirePermission(
      await Contacts.requestPermissionsAsync(),
      'your contacts to save this person',
    );
    await Contacts.presentFormAsync(null, toAddressBookEntry(person), { isNew: true });
  },
  /** Everyone that the phone lets the app see, each with an `id`. */
  async read() {
    requirePermission(await Contacts.requestPermissionsAsync(), 'your contacts to import them');
    const { Company, Emails, JobTitle, Name, PhoneNumbers, UrlAddresses } = Contacts.Fields;
    const { data } = await Contacts.getContactsAsync({
      fields: [Name, Company, JobTitle, Emails, PhoneNumbers, UrlAddresses],
      sort: Contacts.SortTypes.FirstName,
    });
    return data.map(fromAddressBookEntry);
  },
};
