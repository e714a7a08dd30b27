import { expectText, launchApp, launchAsNewUser, pressControl } from '../../support/app';
import { PRO, readDocument } from '../../support/server';
import { pressGenerateCard } from './proSupport';

const DECLINE_LABEL = 'Use the built-in generator';

const readConsent = async ({ id }) => (await readDocument(`users/${id}`)).hasAiConsent;

// The emulator has no workout model, so these tests replace the one response that says so.
let fetchSpy;
beforeAll(() => {
  const sendRequest = globalThis.fetch;
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, options) =>
      String(url).endsWith('/getModelAvailability')
        ? Response.json({ result: { workout: true, plan: true, photo: true } })
        : sendRequest(url, options),
    );
});
afterAll(() => fetchSpy.mockRestore());

let user;
let device;
beforeEach(async () => {
  ({ user, device } = await launchAsNewUser(PRO));
  await pressGenerateCard();
  await pressControl('Generate workout');
});

test('Allow stores the consent before the workout is generated', async () => {
  await pressControl('Allow');
  await expectText('Your workout');
  expect(await readConsent(user)).toBe(true);
});

test('declining still gives a workout, from the built-in selector', async () => {
  await pressControl(DECLINE_LABEL);
  await expectText(/Chosen by Fuelmark’s built-in generator/);
  expect(await readConsent(user)).toBe(false);
});

test('a user who declined is not asked again after a restart', async () => {
  await pressControl(DECLINE_LABEL);
  await expectText('Your workout');
  await launchApp(device);
  await pressGenerateCard();
  await pressControl('Generate workout');
  await expectText('Your workout');
});

test('a user who dismissed the sheet is asked at the next request', async () => {
  await pressControl('Dismiss');
  await pressControl('Regenerate');
  await expectText('Share with an AI model?');
});
