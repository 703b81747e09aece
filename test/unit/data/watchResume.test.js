import { AppState } from 'react-native';
import { watchResume } from '../../../src/data/watchResume';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));

test.each([
  [['background', 'active'], 1],
  [['inactive', 'background', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
  [['background', 'active', 'inactive', 'active'], 1],
])('the app states %j resume %i times', (appStates, expectedCount) => {
  const onResume = jest.fn();
  watchResume(onResume);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach((appState) => handleChange(appState));
  expect(onResume).toHaveBeenCalledTimes(expectedCount);
});
