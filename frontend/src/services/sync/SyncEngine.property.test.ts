import fc from 'fast-check';
import { createSyncServer, listNames, SyncDevice } from '../../../../test/support/syncDevices';

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'restart',
    'synchronize',
    'offline',
    'lossy',
    'online',
  ),
  deviceIndex: fc.constantFrom(0, 1),
  recordId: fc.constantFrom('a', 'b', 'c'),
  /** Varies how far a background flush gets before the next operation. */
  microtaskCount: fc.nat(30),
});

afterEach(() => jest.restoreAllMocks());

test('random operations on two devices end with the last change of each record everywhere', async () => {
  const clock = jest.spyOn(Date, 'now');
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
      async (operations) => {
        const server = createSyncServer();
        const devices = [
          await new SyncDevice(server).startApp(),
          await new SyncDevice(server).startApp(),
        ];
        const expectedNames = new Map();

        for (const [
          index,
          { type, deviceIndex, recordId, microtaskCount },
        ] of operations.entries()) {
          const device = devices[deviceIndex];
          clock.mockReturnValue(1000 * (index + 1));
          if (type === 'edit') {
            await device.saveRecord(recordId, `${recordId}${index}`);
            expectedNames.set(recordId, `${recordId}${index}`);
          } else if (type === 'delete') {
            await device.deleteRecord(recordId);
            expectedNames.delete(recordId);
          } else if (type === 'restart') await device.startApp();
          else if (type === 'synchronize') await device.synchronize();
          else device.connection = type;
          for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
        }
        for (const device of [...devices, ...devices]) await device.synchronize();

        const expected = [...expectedNames.values()].sort();
        expect(listNames(server.records)).toEqual(expected);
        expect(devices.map((device) => device.listVisibleNames())).toEqual([expected, expected]);
      },
    ),
    { numRuns: 200 },
  );
});
