import { Refusal } from '@lapel/functions/shared/refusal';
import { amount, httpsUrl, personName, tags } from '@lapel/functions/shared/schemas';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormError,
  FormField,
  MoneyField,
  TagField,
  useSchemaForm,
} from '../../src/components';
import { UserDataContext } from '../../src/data/context';
import { openDrafts } from '../../src/data/drafts';

jest.mock('../../src/components/Icon', () => () => null);

const SCHEMA = z.object({
  name: personName,
  price: amount.nullable(),
  tags: tags(2),
  links: z.array(z.object({ url: httpsUrl })),
});
const RECORD = { name: 'Gala', price: null, tags: [], links: [] };

function Editor({ schema = SCHEMA, record = RECORD, onSave }) {
  const form = useSchemaForm({ schema, defaultValues: record, draftKey: 'event' });
  const links = useFieldArray({ control: form.control, name: 'links' });
  return (
    <>
      <FormField form={form} name="name" label="Name" maxLength={80} />
      <FormField form={form} name="price" as={MoneyField} label="Price" currency="USD" />
      <FormField form={form} name="tags" as={TagField} label="Tags" max={2} />
      {links.fields.map(({ id }, index) => (
        <FormField key={id} form={form} name={`links.${index}.url`} label="Link" />
      ))}
      <FormError form={form} />
      <Button title="Add a link" onPress={() => links.append({ url: '' })} />
      {form.formState.isDirty && <Button title="Discard" onPress={form.discard} />}
      <Button title="Save" onPress={form.submit(onSave)} />
    </>
  );
}

let drafts;
let onSave;

beforeEach(async () => {
  drafts = await openDrafts({ read: async () => [], write: async () => undefined });
  onSave = jest.fn();
});

const open = (props) =>
  render(
    <UserDataContext value={{ parts: { drafts } }}>
      <Editor onSave={onSave} {...props} />
    </UserDataContext>,
  );
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

function reopen(props) {
  screen.unmount();
  open(props);
}

test("a draft returns with its list rows, over the record's newer values, until it is saved", async () => {
  open();
  await type('Price', '19,9');
  await press('Add a link');
  await type('Link', 'gala.example');
  reopen();
  reopen({ record: { ...RECORD, name: 'Winter gala' } });
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('gala.example');

  await press('Save');
  const links = [{ url: 'https://gala.example' }];
  expect(onSave).toHaveBeenCalledWith({ name: 'Winter gala', price: 1990, tags: [], links });
  await act(async () => fireEvent(screen.getByLabelText('Link'), 'blur'));
  expect(drafts.get('event')).toBeUndefined();
});

test('discarding a restored draft returns to the record', async () => {
  open();
  await type('Name', 'Picnic');
  reopen();
  await press('Discard');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gala');
  expect(drafts.get('event')).toBeUndefined();
});

test('a second press while saving does nothing', async () => {
  open();
  await act(async () => {
    fireEvent.press(screen.getByLabelText('Save'));
    fireEvent.press(screen.getByLabelText('Save'));
  });
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a refusal shows beside its field or on the form, and the draft stays', async () => {
  onSave.mockRejectedValueOnce(new Refusal('taken', 'That name is taken.', { field: 'name' }));
  onSave.mockRejectedValueOnce(new Refusal('closed', 'Sales have ended.'));
  open();
  await type('Name', 'Picnic');
  await press('Save');
  expect(screen.getByHintText('That name is taken.')).toHaveDisplayValue('Picnic');
  await press('Save');
  expect(screen.getByText('Sales have ended.')).toBeOnTheScreen();
  expect(drafts.get('event')).toEqual({ name: 'Picnic' });
  await press('Save');
  expect(screen.queryByText('Sales have ended.')).toBeNull();
});

test('an error with no field on screen shows on the form', async () => {
  open({ schema: SCHEMA.extend({ venue: z.string('Choose a venue.') }) });
  await press('Save');
  expect(screen.getByText('Choose a venue.')).toBeOnTheScreen();
});

test('a tag still being typed is saved, or refused if it is one too many', async () => {
  open({ record: { ...RECORD, tags: ['AI'] } });
  await type('Tags', 'Parks');
  await press('Save');
  await type('Tags', 'Rail');
  await press('Save');
  expect(onSave.mock.calls).toEqual([[{ ...RECORD, tags: ['AI', 'Parks'] }]]);
  expect(screen.getByText('Choose at most 2.')).toBeOnTheScreen();
});

test('an unreadable price is explained, never saved as no price', async () => {
  open();
  await type('Price', '0.999');
  await press('Save');
  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByText('Amounts in USD have at most 2 decimal places.')).toBeOnTheScreen();
});

test('the counter counts characters as the schema does', async () => {
  open();
  await type('Name', '🎉'.repeat(80));
  await press('Save');
  expect(screen.getByText('80 / 80')).toBeOnTheScreen();
  expect(onSave).toHaveBeenCalledTimes(1);
});
