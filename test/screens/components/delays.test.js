import { act, renderHook } from '@testing-library/react-native';
import { useConnectionNotice } from '../../../src/components/useConnectionNotice';
import { useSkeleton } from '../../../src/components/useSkeleton';

/** Holds each input for its time, and returns what the hook said at the end of each. */
function answersOf(useHook, steps) {
  const { result, rerender } = renderHook(useHook, { initialProps: steps[0][0] });
  return steps.map(([input, ms]) => {
    rerender(input);
    act(() => jest.advanceTimersByTime(ms));
    return result.current;
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a quick load shows no skeleton', () => {
  expect(
    answersOf(useSkeleton, [
      [true, 199],
      [false, 1000],
    ]),
  ).toEqual([false, false]);
});

test('a skeleton appears after 200 ms and stays 300', () => {
  expect(
    answersOf(useSkeleton, [
      [true, 200],
      [false, 299],
      [false, 1],
    ]),
  ).toEqual([true, true, false]);
});

test('a skeleton that has had its time goes at once', () => {
  expect(
    answersOf(useSkeleton, [
      [true, 200],
      [true, 300],
      [false, 0],
    ]),
  ).toEqual([true, true, false]);
});

test('a brief outage is never mentioned', () => {
  expect(
    answersOf(useConnectionNotice, [
      [false, 1999],
      [true, 1],
    ]),
  ).toEqual([null, null]);
});

test('a lasting outage is shown, and so for a moment is its end', () => {
  expect(
    answersOf(useConnectionNotice, [
      [false, 2000],
      [true, 0],
      [true, 1500],
    ]),
  ).toEqual(['offline', 'restored', null]);
});
