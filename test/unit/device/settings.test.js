import { readSettings } from '../../../src/settings';

const complete = {
  EXPO_PUBLIC_URL: 'https://lapel.example',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

test('reads the settings, tidying a pasted address', () => {
  expect(readSettings({ ...complete, EXPO_PUBLIC_URL: ' https://Lapel.example/ ' })).toEqual({
    publicUrl: 'https://lapel.example',
    region: 'europe-west1',
    firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  });
});

test('names everything that is missing in one message', () => {
  const partial = { ...complete, EXPO_PUBLIC_URL: '', EXPO_PUBLIC_FIREBASE_APP_ID: undefined };
  expect(() => readSettings(partial)).toThrow(
    "Lapel can't start: EXPO_PUBLIC_URL is not set; EXPO_PUBLIC_FIREBASE_APP_ID is not set.",
  );
});

test.each(['http://lapel.example', 'lapel.example', 'https://lapel.example/web'])(
  'refuses %s as the public address',
  (url) => {
    expect(() => readSettings({ ...complete, EXPO_PUBLIC_URL: url })).toThrow(
      'must be an https address with no path',
    );
  },
);
