import { onlineManager } from '@tanstack/react-query';
import { sendRequest } from './sendRequest';

afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

test('a request without a response times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  sendRequest(() => new Promise(() => {})).catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

test('a request is not started while offline', async () => {
  onlineManager.setOnline(false);
  const startRequest = jest.fn();
  await expect(sendRequest(startRequest)).rejects.toMatchObject({ reason: 'offline' });
  expect(startRequest).not.toHaveBeenCalled();
});

test.each([
  [{ code: 'functions/internal' }, 'offline'],
  [{ code: 'functions/internal', details: { reason: 'internal' } }, 'internal'],
  [{ code: 'auth/invalid-credential' }, 'credentialsInvalid'],
  [{ code: 'permission-denied' }, 'permissionDenied'],
])('the failure %j has the reason %s', async (failure, reason) => {
  await expect(sendRequest(() => Promise.reject(failure))).rejects.toMatchObject({ reason });
});
