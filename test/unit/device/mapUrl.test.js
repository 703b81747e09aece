import { mapUrl } from '../../../src/device/mapUrl';

const pinned = { name: 'A&B (East)', address: '1 Pier Rd', lat: 51.48, lng: 0 };
const unpinned = { ...pinned, lat: null, lng: null };

test.each([
  ['ios', pinned, 'https://maps.apple.com/?q=A%26B%20%28East%29&ll=51.48,0'],
  ['ios', unpinned, 'https://maps.apple.com/?q=1%20Pier%20Rd'],
  ['android', pinned, 'geo:51.48,0?q=51.48,0(A%26B%20%28East%29)'],
  ['android', unpinned, 'geo:0,0?q=1%20Pier%20Rd'],
])('%s opens %j', (platform, place, expected) => {
  expect(mapUrl(place, platform)).toBe(expected);
});
