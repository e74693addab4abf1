import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { HOUR_MS } from '../constants/units';
import { useNowMs } from './useNowMs';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('is current as soon as the app returns from sleep, before any timer fires', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { result } = renderHook(() => useNowMs());
  const [, onChange] = addEventListener.mock.lastCall!;
  jest.setSystemTime(8 * HOUR_MS);

  act(() => onChange('active'));

  expect(result.current).toBe(8 * HOUR_MS);
});
