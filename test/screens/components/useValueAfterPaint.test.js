import { act, renderHook } from '@testing-library/react-native';
import { useValueAfterPaint } from '../../../src/components/useValueAfterPaint';

const advanceFrame = () => act(() => jest.runOnlyPendingTimers());

const renderValue = (value, initialValue) =>
  renderHook((nextValue) => useValueAfterPaint(nextValue, initialValue), { initialProps: value });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns initialValue until the first frame', () => {
  const { result } = renderValue('content', 'placeholder');
  expect(result.current).toBe('placeholder');

  advanceFrame();
  expect(result.current).toBe('content');
});

test('skips a value that is replaced within the frame', () => {
  const { result, rerender } = renderValue('first');
  rerender('second');
  rerender('third');
  expect(result.current).toBe('first');

  advanceFrame();
  expect(result.current).toBe('third');
});
