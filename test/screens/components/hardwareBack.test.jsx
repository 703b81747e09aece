import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import Screen from '../../../src/components/Screen';

/** Renders a `Screen` with `onBack`, presses Android's back button, and returns whether it was handled. */
function pressHardwareBack({ onBack, isFocused }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = { isFocused: () => isFocused, canGoBack: () => false };
  render(
    <NavigationContext value={navigation}>
      <Screen title="2 selected" onBack={onBack} />
    </NavigationContext>,
  );
  const [, handleBackPress] = addListener.mock.lastCall;
  return handleBackPress();
}

test("Android's back button calls a screen's onBack instead of navigating", () => {
  const onBack = jest.fn();
  expect(pressHardwareBack({ onBack, isFocused: true })).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test("a covered screen ignores Android's back button", () => {
  const onBack = jest.fn();
  expect(pressHardwareBack({ onBack, isFocused: false })).toBe(false);
  expect(onBack).not.toHaveBeenCalled();
});
