import { checkUsernameContract } from '@fuelmark/domain/accounts';
import { DocumentReference } from 'firebase-admin/firestore';
import { write as writeLogEntry } from 'firebase-functions/logger';
import { inspect } from 'node:util';
import { createAllFunctions } from '../../support/allFunctions';
import { createInvoker } from '../../support/functions';

jest.mock('firebase-functions/logger');

const EMAIL = 'jo@example.com';
const functions = createAllFunctions();
const functionNames = Object.keys(functions);
const getEndpoint = (name) => functions[name].__endpoint;
const triggerNames = functionNames.filter((name) => getEndpoint(name).eventTrigger);

function throwErrorWithEmail() {
  throw new TypeError(`Cannot store ${EMAIL}.`);
}

function failCallable() {
  jest.spyOn(DocumentReference.prototype, 'get').mockImplementationOnce(throwErrorWithEmail);
  return createInvoker(functions)(checkUsernameContract, null, { username: 'jo_runs' });
}

function failTrigger(name) {
  const unreadableEvent = new Proxy({}, { get: throwErrorWithEmail });
  return functions[name].run(unreadableEvent);
}

test.each(functionNames)('%s has a memory size and an instance cap', (name) => {
  expect(getEndpoint(name)).toMatchObject({
    availableMemoryMb: expect.any(Number),
    maxInstances: expect.any(Number),
  });
});

test.each(triggerNames)('a failed event of %s is retried', (name) => {
  expect(getEndpoint(name).eventTrigger.retry).toBe(true);
});

describe.each([
  ['checkUsername', failCallable],
  ...triggerNames.map((name) => [name, failTrigger]),
])('an unexpected error in %s', (functionName, failFunction) => {
  let thrownError;

  beforeEach(async () => {
    writeLogEntry.mockClear();
    thrownError = await failFunction(functionName).catch((error) => error);
  });

  test('is logged as a structured entry', () => {
    expect(writeLogEntry.mock.calls).toMatchObject([
      [{ severity: 'ERROR', functionName, errorName: 'TypeError' }],
    ]);
  });

  test('is neither logged nor rethrown with its message', () => {
    expect(thrownError.message).toContain(`${functionName} failed`);
    expect(inspect([writeLogEntry.mock.calls, thrownError], { depth: null })).not.toContain(EMAIL);
  });
});
