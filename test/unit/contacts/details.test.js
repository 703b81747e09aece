import { BLANK_CONNECTION } from '@lapel/functions/shared/contacts/connection';
import { publicProfile } from '@lapel/functions/shared/profile';
import { getCallUrl, getMailUrl, getWebUrl } from '../../../functions/shared/contactUrls';
import { hasUnseenCardUpdate } from '../../../src/features/contacts/services/cardUpdates';
import { createContactFormSchema } from '../../../src/features/contacts/services/formSchemas';
import { buildPerson, getFieldsToSave } from '../../../src/features/contacts/services/person';
import { createContact } from './support';

describe('held cards', () => {
  const card = { id: 'mei', name: 'Mei Tanaka', emails: ['mei@metro.example'], changedAt: 200 };

  test("the card's values come first, without repeating a saved one", () => {
    const contact = createContact('Mei', {
      card,
      emails: ['home@mei.example', 'MEI@metro.example'],
    });
    expect(contact.emails).toEqual(['mei@metro.example', 'home@mei.example']);
  });

  test('the profile does not fill a field that the card omits', () => {
    const profile = publicProfile({ name: 'Mei Tanaka', company: 'Metro', bio: 'Maps' });
    expect(buildPerson({ contactId: 'mei', heldCard: card, profile })).toMatchObject({
      company: '',
      bio: 'Maps',
    });
  });

  test("saving a person copies none of their card's details", () => {
    const person = buildPerson({ contactId: 'mei', heldCard: card });
    expect(getFieldsToSave(person, card)).toEqual({ contactUserId: 'mei', name: 'Mei Tanaka' });
  });

  test.each([
    [null, true],
    [100, true],
    [200, false],
  ])('with changedAt 200 and cardSeenAt %s, hasUnseenCardUpdate is %s', (cardSeenAt, expected) => {
    expect(hasUnseenCardUpdate({ card, cardSeenAt })).toBe(expected);
  });
});

describe('URLs', () => {
  test.each([
    ['(202) 555-0142', 'tel:2025550142'],
    ['+44 (0)20 7946 0321', 'tel:+442079460321'],
    ['+1 202 555 0100 ext. 12', 'tel:+12025550100,12'],
    ['+1-202-555-0100;ext=12', 'tel:+12025550100,12'],
    ['555-0100 x7', 'tel:5550100,7'],
  ])('getCallUrl(%j) is %s', (phone, expected) => {
    expect(getCallUrl(phone)).toBe(expected);
  });

  test('getMailUrl escapes header parameters', () => {
    expect(getMailUrl('mei@metro.example?bcc=x')).toBe('mailto:mei@metro.example%3Fbcc%3Dx');
  });

  test.each([
    ['metro.example/mei', 'https://metro.example/mei'],
    ['http://metro.example', 'http://metro.example'],
    ['javascript:alert(1)', null],
    ['not a link', null],
  ])('getWebUrl(%j) is %s', (url, expected) => {
    expect(getWebUrl(url)).toBe(expected);
  });
});

describe('the contact form', () => {
  const schema = createContactFormSchema({ ...BLANK_CONNECTION, emails: ['mei at metro'] });
  const parseForm = (values) =>
    schema.safeParse({ ...BLANK_CONNECTION, name: 'Mei', firstNote: '', ...values });

  test('drops blank and repeated rows', () => {
    const { data } = parseForm({ emails: [' ', 'Mei@metro.example', 'mei@metro.example'] });
    expect(data.emails).toEqual(['mei@metro.example']);
  });

  test('reports an invalid row at its index', () => {
    const { error } = parseForm({ phones: ['555 0142', 'call me'] });
    expect(error.issues).toMatchObject([{ path: ['phones', 1], message: 'Enter a phone number.' }]);
  });

  test('accepts an invalid value that was already saved', () => {
    expect(parseForm({ emails: ['mei at metro'] }).data.emails).toEqual(['mei at metro']);
  });
});
