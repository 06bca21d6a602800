import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosAdapter } from 'axios';

import { createTransport } from './transport';

afterEach(() => jest.restoreAllMocks());

test.each([
  [15_000, undefined, 'timeout'],
  [14_000, undefined, 'offline'],
  [15_000, 60_000, 'offline'],
  [15_000, 0, 'offline'],
])('a network error after %d ms, with the time-out %s, counts as %s', async (elapsed, timeout, kind) => {
  const start = Date.now();
  const now = jest.spyOn(Date, 'now').mockReturnValue(start);
  const adapter: AxiosAdapter = async (config) => {
    now.mockReturnValue(start + elapsed);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  await expect(createTransport().get('/events', { adapter, timeout })).rejects.toMatchObject({ kind });
  expect(onlineManager.isOnline()).toBe(kind === 'timeout');
});
