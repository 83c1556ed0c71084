import { JOHANNESBURG } from './coordinates';
import { createFallbackLocation } from './fallback-location';

function requestWithStatus(status, onFallback = jest.fn()) {
  return createFallbackLocation({ requestFix: async () => ({ status }) }, onFallback).requestFix();
}

test.each(['abroad', 'disabled', 'timedOut'])(
  '%s becomes Johannesburg, with a note',
  async (status) => {
    const onFallback = jest.fn();
    expect(await requestWithStatus(status, onFallback)).toMatchObject({ fix: JOHANNESBURG });
    expect(onFallback).toHaveBeenCalledTimes(1);
  },
);

test('a denial passes through', async () => {
  expect(await requestWithStatus('denied')).toEqual({ status: 'denied' });
});
