import { answerContactRequestContract } from '@fuelmark/domain/directory';
import { setBlockContract } from '@fuelmark/domain/feed';
import { deleteAccount } from '../../support/deleteAccount';
import { createUser, expectRefusal, readCollection } from '../../support/functions';
import {
  createApplicant,
  createVerifiedTrainer,
  invokeCallable,
  sendRequest,
  submitReview,
} from './directorySupport';

let member;
let trainer;

beforeEach(async () => {
  [member, trainer] = await Promise.all([createUser(), createVerifiedTrainer()]);
});

const readRequests = () => readCollection('contactRequests');
const answerRequest = (user, requestId, reply) =>
  invokeCallable(answerContactRequestContract, user, { requestId, reply });

describe('sending', () => {
  test('a retried request is stored once', async () => {
    await sendRequest(member, trainer, { id: await sendRequest(member, trainer) });
    expect(await readRequests()).toMatchObject([
      { senderUsername: member.username, status: 'open' },
    ]);
  });

  test('a second request waits for the answer to the first', async () => {
    await sendRequest(member, trainer);
    await expectRefusal(sendRequest(member, trainer), 'contactRequestOpen');
  });

  test('an applicant cannot be contacted', async () => {
    await expectRefusal(sendRequest(member, await createApplicant()), 'contactUnavailable');
  });

  test('a blocked member cannot contact the trainer', async () => {
    await invokeCallable(setBlockContract, trainer, { userId: member.id, isBlocked: true });
    await expectRefusal(sendRequest(member, trainer), 'contactUnavailable');
  });

  test('a trainer cannot contact themselves', async () => {
    await expectRefusal(sendRequest(trainer, trainer), 'invalidInput');
  });

  test('a slur is refused', async () => {
    await expectRefusal(sendRequest(member, trainer, { message: 'You retard' }), 'textHasSlur');
  });

  test('the eleventh request in an hour is refused', async () => {
    for (let count = 0; count < 10; count++) {
      await answerRequest(trainer, await sendRequest(member, trainer), null);
    }
    await expectRefusal(sendRequest(member, trainer), 'rateLimited');
  });
});

describe('answering', () => {
  let requestId;

  beforeEach(async () => {
    requestId = await sendRequest(member, trainer);
  });

  test('a reply may hold an email address', async () => {
    await answerRequest(trainer, requestId, 'ada@example.com');
    expect(await readRequests()).toMatchObject([{ status: 'answered', reply: 'ada@example.com' }]);
  });

  test('a retried answer succeeds', async () => {
    await answerRequest(trainer, requestId, null);
    await answerRequest(trainer, requestId, null);
    expect(await readRequests()).toMatchObject([{ status: 'declined' }]);
  });

  test('an answer cannot be changed', async () => {
    await answerRequest(trainer, requestId, 'Yes');
    await expectRefusal(answerRequest(trainer, requestId, null), 'contactRequestAnswered');
  });

  test('only the recipient answers', async () => {
    await expectRefusal(answerRequest(member, requestId, 'Yes'), 'permissionDenied');
  });

  test('revocation declines the open requests', async () => {
    await submitReview(trainer, 'revoke');
    expect(await readRequests()).toMatchObject([{ status: 'declined' }]);
  });
});

test.each(['sender', 'recipient'])('no directory document names a deleted %s', async (party) => {
  await sendRequest(member, trainer);
  const { id } = party === 'sender' ? member : trainer;
  await deleteAccount({ id });
  const remaining = await Promise.all(
    ['directoryProfiles', 'verificationRequests', 'contactRequests'].map(readCollection),
  );
  expect(JSON.stringify(remaining)).not.toContain(id);
});
