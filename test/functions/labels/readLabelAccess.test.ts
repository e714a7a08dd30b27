import { createLabelFunctions } from '@fuelmark/backend/src/labels';
import { readLabelContract } from '@fuelmark/domain/labels';
import { createInvoker, createUser } from '../../support/functions';

const REQUEST = { imageBase64: 'AAAA', panel: 'ingredients' };
const READING = { ingredientsText: 'Oats.', isSectionFound: true, nutritionFacts: null };

const invoke = createInvoker(
  createLabelFunctions({ labelReader: { readLabel: async () => READING } }),
);

test('of 62 concurrent label reads by a free member, 2 are rate limited', async () => {
  const user = await createUser();
  const results = await Promise.allSettled(
    Array.from({ length: 62 }, () => invoke(readLabelContract, user, REQUEST)),
  );
  const refusals = results.flatMap(({ reason }) => reason?.details.reason ?? []);
  expect(refusals).toEqual(['rateLimited', 'rateLimited']);
});
