import { renderHook } from '@testing-library/react-native';
import { useDoubleTapGuard } from '../../frontend/src/hooks/useDoubleTapGuard';

afterEach(() => jest.restoreAllMocks());

test.each([
  [200, 1],
  [500, 2],
])('two taps %i ms apart count as %i', (intervalMs, expected) => {
  const handler = jest.fn();
  const { result } = renderHook(() => useDoubleTapGuard(handler));

  for (const now of [0, intervalMs]) {
    jest.spyOn(performance, 'now').mockReturnValue(now);
    result.current();
  }

  expect(handler).toHaveBeenCalledTimes(expected);
});
