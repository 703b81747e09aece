import { matchLink } from '../../src/navigation/matchLink';

const eventRoute = { name: 'EventDetail', path: 'e/:orgId/:eventId' };
const cardRoute = { name: 'CardLink', path: 'c/:token' };
const routes = [eventRoute, cardRoute];

test('path segments become params of the matching route', () => {
  expect(matchLink('/e/northshore/forum', routes)).toEqual({
    route: eventRoute,
    params: { orgId: 'northshore', eventId: 'forum' },
  });
});

test('fragment values become params', () => {
  const { params } = matchLink('/c/abc#name=Zo%C3%AB', routes);
  expect(params).toEqual({ token: 'abc', name: 'Zoë' });
});

test('query and fragment values are combined', () => {
  const { params } = matchLink('/c/abc?source=mail#name=Ada', routes);
  expect(params).toEqual({ token: 'abc', source: 'mail', name: 'Ada' });
});

test('an unknown path returns null', () => {
  expect(matchLink('/unknown/path', routes)).toBeNull();
});

test('a malformed percent escape returns null', () => {
  expect(matchLink('/c/%E0%A4%A', routes)).toBeNull();
});

test('an id that contains an escaped slash returns null', () => {
  expect(matchLink('/e/northshore/a%2Fb', routes)).toBeNull();
});
