import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDevice } from '../../src/device';
import { MEGABYTE } from '../../src/device/guards';

jest.mock('expo-calendar/legacy');
jest.mock('expo-contacts/legacy');
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

const device = createDevice();
const chosen = (asset) => ({ canceled: false, assets: [asset] });
const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

describe('files', () => {
  test('a kept file can be read until the files are cleared', async () => {
    const uri = await device.files.keep('photo.jpg', 'aGVsbG8=');
    expect(await device.files.uri('photo.jpg')).toBe(uri);
    expect(await device.files.read('photo.jpg')).toBe('aGVsbG8=');
    await device.files.clear();
    await device.files.remove('photo.jpg');
    expect(await device.files.uri('photo.jpg')).toBeNull();
  });

  test('a file at the limit is taken, and one past it refused', async () => {
    getDocumentAsync.mockResolvedValue(chosen({ name: 'people.csv', size: MEGABYTE }));
    expect(await device.files.pick({ maxBytes: MEGABYTE })).toMatchObject({ name: 'people.csv' });
    await expectRefusal(device.files.pick({ maxBytes: MEGABYTE - 1 }), 'tooLarge');
  });

  test('a shared file holds its text under a safe name', async () => {
    await device.share.file({ name: '../Ada.vcf', mimeType: 'text/vcard', text: 'FN:李雷' });
    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\/shared\/Ada\.vcf$/);
    expect(await new File(uri).text()).toBe('FN:李雷');
  });
});

describe('photos', () => {
  test('one over 10 MB is refused', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(chosen({ fileSize: 10 * MEGABYTE + 1 }));
    await expect(device.photos.pick({ source: 'library' })).rejects.toThrow('larger than 10 MB');
  });

  test('closing the picker gives nothing', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await device.photos.pick({ source: 'library' })).toBeNull();
    expect(await device.codes.readFromPicture()).toBeNull();
  });

  test('a denied camera is a refusal', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expectRefusal(device.photos.pick({ source: 'camera' }), 'permission');
  });
});

describe('address book', () => {
  const person = {
    name: 'Ana María Ruiz',
    company: 'Harbor',
    jobTitle: 'Planner',
    emails: ['ana@harbor.example'],
    phones: ['+1 202 555 0142'],
    urls: [],
  };

  test('a saved person reads back the same', async () => {
    Contacts.requestPermissionsAsync.mockResolvedValue({ granted: true });
    await device.addressBook.save(person);
    const [, entry] = Contacts.presentFormAsync.mock.lastCall;
    expect(entry).toMatchObject({ firstName: 'Ana María', lastName: 'Ruiz' });
    Contacts.getContactsAsync.mockResolvedValue({ data: [{ ...entry, id: '7' }] });
    expect(await device.addressBook.read()).toEqual([{ ...person, id: '7' }]);
  });

  test('a denial is a refusal', async () => {
    Contacts.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await expectRefusal(device.addressBook.save(person), 'permission');
    await expectRefusal(device.addressBook.read(), 'permission');
  });
});

test.each([
  ['16.4', Platform.OS === 'ios' ? 1 : 0],
  ['17.0', 0],
])('on system %s the calendar asks for permission %i times', async (version, times) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Calendar.requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  const url = 'https://lapel.example/e/a/b';
  await device.calendar.add({ title: 'Mixer', startAt: 0, endAt: 1, timezone: 'Asia/Tokyo', url });
  expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(times);
  expect(Calendar.createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ startDate: new Date(0), timeZone: 'Asia/Tokyo', notes: url }),
  );
});

test('only iOS shows a PDF inside the app', () => {
  expect(device.canShowPage('https://slides.example/talk.PDF?v=2')).toBe(Platform.OS === 'ios');
  expect(device.canShowPage('https://slides.example/view?file=talk.pdf')).toBe(true);
});
