import { parseCoordinates } from '../../../src/features/events/services/coordinates';

test.each([
  '47.6114, -122.3493',
  ' (47.6114,-122.3493) ',
  'geo:47.6114,-122.3493',
  'https://maps.apple.com/?ll=47.6114,-122.3493&q=Pier',
  'https://maps.apple.com/place?coordinate=47.6114%2C-122.3493',
  'https://www.google.com/maps/search/?api=1&query=47.6114%2C-122.3493',
  'https://www.google.com/maps/@47.6114,-122.3493,17z',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 47.6114, lng: -122.3493 });
});

test("prefers a link's marker to its viewport center", () => {
  const url = 'https://www.google.com/maps/place/Pier/@47.5,-122.1,12z/data=!3d47.6114!4d-122.3493';
  expect(parseCoordinates(url)).toEqual({ lat: 47.6114, lng: -122.3493 });
});

test('accepts a zero coordinate', () => {
  expect(parseCoordinates('51.48, 0')).toEqual({ lat: 51.48, lng: 0 });
});

test.each(['', '47.6114', '91, 10', '10, 181', '12, 5th Avenue', 'https://maps.app.goo.gl/abc'])(
  'returns null for "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
