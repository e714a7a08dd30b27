import { screen } from '@testing-library/react-native';
import { sendEvent } from '../../../dev/website/sendEvent';
import { expectText, openFromProfile, pressControl } from '../../support/app';
import { buildPayment } from '../../support/market';
import { createUser, TRAINER } from '../../support/server';

async function openEarnings(trainer) {
  await openFromProfile(trainer, 'Trainer dashboard');
  await pressControl('Earnings', 'radio');
}

test('acceptance check 11: the trainer sees 2.00 pending for a referred order of 40.00', async () => {
  const trainer = await createUser(TRAINER);
  await sendEvent(buildPayment(trainer));
  await openEarnings(trainer);
  await expectText('$40.00 order');
  expect(screen.getAllByLabelText('$2.00 Pending')[0]).toBeOnTheScreen();
});

test('a trainer without referred orders is told how shares appear', async () => {
  await openEarnings(await createUser(TRAINER));
  await expectText('No referred orders yet');
});
