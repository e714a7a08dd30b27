import {
  COLLECTION,
  createSyncServer,
  listNames,
  SyncDevice,
} from '../../../../test/support/syncDevices';

let server;
let device;

beforeEach(async () => {
  server = createSyncServer();
  device = await new SyncDevice(server).startApp();
});
afterEach(() => jest.restoreAllMocks());

const setClock = (time) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`2027-01-10T${time}Z`));
const waitForPendingTasks = () => new Promise((resolve) => setTimeout(resolve));

test('two records queued at once are both sent', async () => {
  await Promise.all([device.saveRecord('a'), device.saveRecord('b')]);
  await device.synchronize();
  expect(listNames(server.records)).toEqual(['a', 'b']);
});

test('an edit queued while its record is in flight is sent too', async () => {
  const releaseResponses = device.delayResponses();
  await device.saveRecord('a', 'first');
  await waitForPendingTasks();
  await device.saveRecord('a', 'second');
  releaseResponses();
  await device.synchronize();
  expect(listNames(server.records)).toEqual(['second']);
});

test('a record whose response was lost before a restart is stored once', async () => {
  device.connection = 'lossy';
  await device.saveRecord('a');
  await device.engine.queue.flush();
  await device.startApp();
  await device.synchronize();
  expect(listNames(server.records)).toEqual(['a']);
  expect(device.listQueueItems()).toEqual([]);
});

test('a failed storage read fails the start instead of giving an empty queue', async () => {
  device.connection = 'offline';
  await device.saveRecord('a');
  jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  await expect(device.startApp()).rejects.toThrow('read failed');
  await device.startApp();
  expect(device.listVisibleNames()).toEqual(['a']);
});

test('a failed storage write fails the save', async () => {
  jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(device.saveRecord('a')).rejects.toMatchObject({ reason: 'storageFailed' });
  expect(device.listVisibleNames()).toEqual([]);
});

test('a transient failure is retried with a doubling delay', async () => {
  jest.useFakeTimers();
  const sendRequest = jest.spyOn(device, 'sendRequest');
  device.connection = 'offline';
  await device.saveRecord('a');
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);
  jest.useRealTimers();
  expect(sendRequest).toHaveBeenCalledTimes(4);
});

describe('a refused record', () => {
  beforeEach(async () => {
    server.refusedIds.add('refused');
    await device.saveRecord('refused');
    await device.saveRecord('later');
    await device.synchronize();
  });

  test('stays queued with its error after a restart', async () => {
    await device.startApp();
    expect(device.listQueueItems()).toMatchObject([
      { record: { id: 'refused' }, refusal: 'permissionDenied' },
    ]);
  });

  test('does not block later records', () => {
    expect(listNames(server.records)).toEqual(['later']);
  });

  test('is sent again on retry', async () => {
    server.refusedIds.clear();
    await device.engine.queue.retryItem(device.listQueueItems()[0]);
    expect(listNames(server.records)).toEqual(['later', 'refused']);
  });

  test('disappears when it is discarded', async () => {
    await device.engine.discardItem(device.listQueueItems()[0]);
    expect(device.listVisibleNames()).toEqual(['later']);
  });
});

test.each([
  ['edit', (other) => other.saveRecord('a', 'later edit'), ['later edit']],
  ['deletion', (other) => other.deleteRecord('a'), []],
])("another device's later %s stands over an offline edit", async (_, changeRecord, expected) => {
  const other = await new SyncDevice(server).startApp();
  device.connection = 'offline';
  setClock('10:00');
  await device.saveRecord('a', 'offline edit');
  setClock('10:05');
  await changeRecord(other);
  await other.synchronize();
  await device.synchronize();
  expect(device.listVisibleNames()).toEqual(expected);
});

test('an edit wins over the version that it replaces when the clock has gone back', async () => {
  setClock('10:00');
  await device.saveRecord('a', 'first');
  await device.synchronize();
  setClock('09:00');
  await device.saveRecord('a', 'second');
  await device.synchronize();
  expect(listNames(server.records)).toEqual(['second']);
});

test('a failed query leaves the stored history', async () => {
  await device.saveRecord('a');
  await device.synchronize();
  device.connection = 'offline';
  await device.startApp();
  await expect(device.engine.refreshPage(COLLECTION, { pageSize: 10 })).rejects.toMatchObject({
    reason: 'offline',
  });
  expect(device.listVisibleNames()).toEqual(['a']);
});

test('a slow query does not drop a record that was saved after it started', async () => {
  const releaseResponses = device.delayResponses();
  const refresh = device.engine.refreshPage(COLLECTION, { pageSize: 10 });
  device.responseGate = Promise.resolve();
  await device.saveRecord('a');
  await device.engine.queue.flush();
  releaseResponses();
  await refresh;
  expect(device.listVisibleNames()).toEqual(['a']);
});

test('a full page leaves the cached records beyond it', async () => {
  await Promise.all(['a', 'b', 'c'].map((id) => device.saveRecord(id)));
  await device.synchronize();
  await device.engine.refreshPage(COLLECTION, { pageSize: 1 });
  expect(device.listVisibleNames()).toEqual(['a', 'b', 'c']);
});

test('the stored cache keeps only the highest records within maxCacheBytes', async () => {
  const names = ['a', 'b', 'c'].map((letter) => letter.repeat(400));
  await Promise.all(names.map((name) => device.saveRecord(name[0], name)));
  await device.synchronize();
  await device.startApp();
  expect(device.listVisibleNames()).toEqual(names.slice(1));
});

test("another account on the device neither sees nor sends the owner's queue", async () => {
  device.connection = 'offline';
  await device.saveRecord('a');
  await device.startApp('other');
  await device.synchronize();
  expect([device.listVisibleNames(), listNames(server.records)]).toEqual([[], []]);
  await device.startApp('owner');
  expect(device.listVisibleNames()).toEqual(['a']);
});

test('a photo stays queued through a failure and a restart, and its file goes after the upload', async () => {
  device.connection = 'offline';
  await device.engine.savePhoto(Uint8Array.of(1, 2), 'owner/photo');
  await device.startApp();
  await device.synchronize();
  expect(server.photos.get('owner/photo')).toEqual(Uint8Array.of(1, 2));
  expect(await device.documentFiles.readFile('owner/photo.jpg')).toBeNull();
});
