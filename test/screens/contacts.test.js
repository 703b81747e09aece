import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useSelection } from '../../src/features/contacts/hooks/useSelection';

jest.mock('../../src/data', () => ({ useDevice: () => ({ haptics: { select: jest.fn() } }) }));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

afterEach(() => jest.restoreAllMocks());

test("Android's back button ends the selection without navigating", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { result } = renderHook(useSelection);
  act(() => result.current.toggleId('mei'));

  const [, handleBackPress] = addListener.mock.lastCall;
  let isHandled;
  act(() => {
    isHandled = handleBackPress();
  });

  expect(isHandled).toBe(true);
  expect(result.current.isSelecting).toBe(false);
});
