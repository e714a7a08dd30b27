import { DAY_MS } from '@fuelmark/domain/dates';
import {
  acceptTrainerContract,
  MAX_CLIENT_COUNT,
  setClientSharingContract,
} from '@fuelmark/domain/trainers';
import { buildTestUser } from '../../support/buildTestUser';
import { deleteAccount } from '../../support/deleteAccount';
import {
  createUser,
  expectRefusal,
  readCollection,
  TRAINER,
  writeDocument,
} from '../../support/functions';
import { buildActiveLink } from '../../support/trainers';
import {
  acceptTrainer,
  assignProgram,
  createInvitation,
  createLink,
  endLink,
  FULL_SHARING,
  inviteClient,
  invokeCallable,
  readLink,
  saveProgram,
  TODAY,
  updateUser,
} from './trainerSupport';

describe('inviting', () => {
  test('matches the username in any case', async () => {
    const [trainer, client] = [await createUser(TRAINER), await createUser()];
    await inviteClient(trainer, { username: client.username.toUpperCase() });
    expect(await readLink({ trainer, client })).toMatchObject({
      state: 'invited',
      clientUsername: client.username,
    });
  });

  test('twice changes nothing', async () => {
    const parties = await createInvitation();
    const expected = await readLink(parties);
    await inviteClient(parties.trainer, parties.client);
    expect(await readCollection('clientLinks')).toEqual([expected]);
  });

  test('an unknown username is refused', async () => {
    await expectRefusal(
      inviteClient(await createUser(TRAINER), { username: 'nobody' }),
      'inviteeUnknown',
    );
  });

  test('oneself is refused', async () => {
    const trainer = await createUser(TRAINER);
    await expectRefusal(inviteClient(trainer, trainer), 'inviteeIsSelf');
  });

  test('a current client is refused', async () => {
    const { trainer, client } = await createLink();
    await expectRefusal(inviteClient(trainer, client), 'inviteeIsClient');
  });

  test('a member who blocked the trainer is refused like an unknown one', async () => {
    const [trainer, member] = [await createUser(TRAINER), await createUser()];
    await writeDocument(`blocks/${member.id}:${trainer.id}`, {});
    await expectRefusal(inviteClient(trainer, member), 'inviteeUnknown');
  });

  test('is refused right after the member declined', async () => {
    const parties = await createInvitation();
    await endLink(parties.client, parties);
    await expectRefusal(inviteClient(parties.trainer, parties.client), 'invitationTooSoon');
  });

  test('works again a day after the member declined', async () => {
    const parties = await createInvitation();
    const link = await readLink(parties);
    await writeDocument(`clientLinks/${link.id}`, {
      ...link,
      state: 'ended',
      endedByClientAt: Date.now() - DAY_MS,
    });
    await inviteClient(parties.trainer, parties.client);
    expect(await readLink(parties)).toMatchObject({ state: 'invited' });
  });

  test('is refused at the client limit', async () => {
    const trainer = await createUser(TRAINER);
    const links = Array.from({ length: MAX_CLIENT_COUNT }, () =>
      buildActiveLink(trainer, buildTestUser()),
    );
    await Promise.all(links.map((link) => writeDocument(`clientLinks/${link.id}`, link)));
    await expectRefusal(inviteClient(trainer, await createUser()), 'clientLimitReached');
  });
});

describe('accepting', () => {
  test('stores the client’s choices and date', async () => {
    expect(await readLink(await createLink({ sharing: FULL_SHARING }))).toMatchObject({
      state: 'active',
      sharing: FULL_SHARING,
      sharedFromDate: TODAY,
    });
  });

  test('twice changes nothing', async () => {
    const parties = await createLink();
    const expected = await readLink(parties);
    await acceptTrainer(parties.client, parties.trainer);
    expect(await readLink(parties)).toEqual(expected);
  });

  test('is refused for the trainer who sent the invitation', async () => {
    const { trainer, client } = await createInvitation();
    await expectRefusal(acceptTrainer(trainer, client), 'invitationClosed');
  });

  test('a withdrawn invitation is refused', async () => {
    const parties = await createInvitation();
    await endLink(parties.trainer, parties);
    await expectRefusal(acceptTrainer(parties.client, parties.trainer), 'invitationClosed');
  });

  test('a trainer who lost approval is refused', async () => {
    const { trainer, client } = await createInvitation();
    await updateUser(trainer, { role: 'member' });
    await expectRefusal(acceptTrainer(client, trainer), 'invitationClosed');
  });

  test('with a past date is refused', async () => {
    const { trainer, client } = await createInvitation();
    const request = { trainerId: trainer.id, sharing: FULL_SHARING, today: '2020-01-01' };
    await expectRefusal(invokeCallable(acceptTrainerContract, client, request), 'invalidInput');
  });

  test('a second trainer is refused', async () => {
    const { client } = await createLink();
    const otherTrainer = await createUser(TRAINER);
    await inviteClient(otherTrainer, client);
    await expectRefusal(acceptTrainer(client, otherTrainer), 'clientHasTrainer');
  });
});

describe('ending', () => {
  test('clears the program and the sharing choices', async () => {
    const parties = await createLink({ sharing: FULL_SHARING });
    await assignProgram(parties.trainer, await saveProgram(parties.trainer), [parties.client]);
    await endLink(parties.client, parties);
    expect(await readLink(parties)).toMatchObject({
      state: 'ended',
      assignment: null,
      sharedFromDate: null,
      sharing: { includesMeals: false, includesSteps: false },
    });
  });

  test('is refused for a third party', async () => {
    await expectRefusal(endLink(await createUser(TRAINER), await createLink()), 'permissionDenied');
  });
});

test('a trainer cannot change what a client shares', async () => {
  const { trainer } = await createLink();
  await expectRefusal(
    invokeCallable(setClientSharingContract, trainer, {
      trainerId: trainer.id,
      sharing: FULL_SHARING,
    }),
    'clientLinkInactive',
  );
});

test.each(['trainer', 'client'])('no link or program names a deleted %s', async (party) => {
  const parties = await createLink();
  await assignProgram(parties.trainer, await saveProgram(parties.trainer), [parties.client]);
  const { id, username } = parties[party];
  await deleteAccount({ id });
  const remaining = await Promise.all(['clientLinks', 'programs'].map(readCollection));
  expect(JSON.stringify(remaining)).not.toMatch(new RegExp(`${id}|${username}`));
});
