import { applyWebsiteEvent } from '@fuelmark/backend/src/market/applyWebsiteEvent';
import { DAY_MS } from '@fuelmark/domain/dates';
import fc from 'fast-check';
import { createUser, PRO, readCollection, readDocument, TRAINER } from '../../support/functions';
import { buildPayment, buildRefund } from '../../support/market';

const START_TIME = Date.now() - 20 * DAY_MS;
const getTime = (dayIndex) => START_TIME + dayIndex * DAY_MS;

const buildStart = (subject, dayIndex, parties) => ({
  type: `${subject}.started`,
  occurredAt: getTime(dayIndex),
  expiresAt: getTime(dayIndex + 30),
  ...parties,
});
const buildEnd = (subject, dayIndex, parties) => ({
  type: `${subject}.ended`,
  occurredAt: getTime(dayIndex),
  ...parties,
});

async function applyEvents(...events) {
  for (const event of events) await applyWebsiteEvent(event, Date.now());
}

test('a started Trainer plan lasts until its expiry', async () => {
  const { id: userId } = await createUser();
  await applyEvents(buildStart('trainerPlan', 1, { userId }));
  expect(await readDocument(`users/${userId}`)).toMatchObject({
    plan: 'trainer',
    entitlements: { trainer: { expiresAt: getTime(31) } },
  });
});

test('the end of the Trainer plan leaves a Pro subscription in place', async () => {
  const { id: userId } = await createUser(PRO);
  await applyEvents(
    buildStart('trainerPlan', 1, { userId }),
    buildEnd('trainerPlan', 2, { userId }),
  );
  expect(await readDocument(`users/${userId}`)).toMatchObject(PRO);
});

test('an order that arrives before the start of its plan earns the share afterwards', async () => {
  const trainer = await createUser({ role: 'trainer' });
  await applyEvents(
    buildPayment(trainer, { occurredAt: getTime(2) }),
    buildStart('trainerPlan', 1, { userId: trainer.id }),
  );
  expect(await readCollection('referrals')).toMatchObject([{ state: 'pending' }]);
});

test('a pending share is withdrawn when the plan turns out to have ended before the order', async () => {
  const trainer = await createUser(TRAINER);
  await applyEvents(
    buildPayment(trainer, { occurredAt: getTime(2) }),
    buildEnd('trainerPlan', 1, { userId: trainer.id }),
  );
  expect(await readCollection('referrals')).toEqual([]);
});

test('a client subscription creates no client link', async () => {
  const parties = { trainerId: (await createUser(TRAINER)).id, clientId: (await createUser()).id };
  await applyEvents(buildStart('clientSubscription', 1, parties));
  expect(await readCollection('clientSubscriptions')).toMatchObject([{ expiresAt: getTime(31) }]);
  expect(await readCollection('clientLinks')).toEqual([]);
});

describe('order of arrival', () => {
  const EVENT_COUNT = 10;
  const eventIndexes = Array.from({ length: EVENT_COUNT }, (_, index) => index);
  const deliveriesArbitrary = fc.subarray(eventIndexes, { maxLength: 3 }).chain((repeats) => {
    const deliveries = [...eventIndexes, ...repeats];
    return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
  });

  /** The plan runs on days 1 to 4 and from day 6. The order of day 3 is refunded. */
  function buildHistory(trainer, client) {
    const payments = [2, 3, 5, 7].map((dayIndex) =>
      buildPayment(trainer, { occurredAt: getTime(dayIndex) }),
    );
    const parties = { trainerId: trainer.id, clientId: client.id };
    const events = [
      ...payments,
      buildRefund(payments[1]),
      buildStart('trainerPlan', 1, { userId: trainer.id }),
      buildEnd('trainerPlan', 4, { userId: trainer.id }),
      buildStart('trainerPlan', 6, { userId: trainer.id }),
      buildStart('clientSubscription', 2, parties),
      buildEnd('clientSubscription', 8, parties),
    ];
    return { payments, events };
  }

  test('every order of the same events, with any repeats, gives the same state', async () => {
    const property = fc.asyncProperty(deliveriesArbitrary, async (deliveries) => {
      const [trainer, client] = await Promise.all([createUser({ role: 'trainer' }), createUser()]);
      const { payments, events } = buildHistory(trainer, client);
      await applyEvents(...deliveries.map((index) => events[index]));
      expect({
        referrals: await Promise.all(
          payments.map(({ orderId }) => readDocument(`referrals/${orderId}`)),
        ),
        earnings: await readCollection(`users/${trainer.id}/earnings`),
        trainer: await readDocument(`users/${trainer.id}`),
        subscription: await readDocument(`clientSubscriptions/${trainer.id}:${client.id}`),
      }).toMatchObject({
        referrals: [{ state: 'pending' }, { state: 'void' }, undefined, { state: 'pending' }],
        earnings: [{ pending: 400, paid: 0, void: 200 }],
        trainer: { entitlements: { trainer: { expiresAt: getTime(36) } } },
        subscription: { expiresAt: null },
      });
    });
    await fc.assert(property, { numRuns: 15 });
  });
});
