import { runWithAiUsage } from '@fuelmark/backend/src/platform/rateLimit';
import { HOUR_MS } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import { readDocument, writeDocument } from '../../support/functions';

const USAGE_PATH = 'users/member/aiUsage/lastHour';
const requestAiWork = (runRequest = async () => 'result') =>
  runWithAiUsage('member', 'label', runRequest);

test('of 100 concurrent AI requests, 60 are served and 40 are rate limited', async () => {
  const results = await Promise.allSettled(Array.from({ length: 100 }, () => requestAiWork()));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(60);
  expect(results.filter(({ reason }) => reason?.reason === 'rateLimited')).toHaveLength(40);
});

test('requests older than an hour do not count', async () => {
  const expired = { id: 'expired', kind: 'label', at: Date.now() - HOUR_MS };
  await writeDocument(USAGE_PATH, { requests: Array(60).fill(expired) });
  expect(await requestAiWork()).toBe('result');
});

test('a server fault refunds the request', async () => {
  await expect(requestAiWork(() => Promise.reject(new Error('crash')))).rejects.toThrow('crash');
  expect((await readDocument(USAGE_PATH)).requests).toHaveLength(0);
});

test('invalid input does not refund the request', async () => {
  const error = new AppError('invalidInput', 'image is blank');
  await expect(requestAiWork(() => Promise.reject(error))).rejects.toBe(error);
  expect((await readDocument(USAGE_PATH)).requests).toHaveLength(1);
});
