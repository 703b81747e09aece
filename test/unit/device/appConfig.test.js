function configFor(publicUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_URL: publicUrl });
  return require('../../../app.config');
}

afterEach(() => jest.restoreAllMocks());

test("the app claims the public host's card, event, post and join links", () => {
  const { ios, android } = configFor('https://go.lapel.example/');
  expect(ios.associatedDomains).toEqual(['applinks:go.lapel.example']);
  expect(android.intentFilters[0].data).toEqual(
    ['/c/', '/e/', '/p/', '/j/'].map((pathPrefix) => ({
      scheme: 'https',
      host: 'go.lapel.example',
      pathPrefix,
    })),
  );
});

test('with no public address it claims none', () => {
  const { ios, android } = configFor('');
  expect([ios.associatedDomains, android.intentFilters]).toEqual([[], []]);
});
