import { searchOptions } from '../../../src/components/forms/searchOptions';
import { zoneOptions } from '../../../src/components/forms/zoneOptions';

const zones = zoneOptions('Asia/Calcutta', Date.UTC(2027, 6));

test.each([
  ['denv', 'America/Denver'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['new y', 'America/New_York'],
  ['mumbai', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Calcutta'],
  ['utc', 'UTC'],
])('%p finds %s first', (typed, zone) => {
  expect(searchOptions(zones, typed)[0].value).toBe(zone);
});

test('nothing typed keeps every option, and nonsense keeps none', () => {
  expect(searchOptions(zones, ' ')).toEqual(zones);
  expect(searchOptions(zones, 'undefined')).toEqual([]);
});
