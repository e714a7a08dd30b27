import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fillField,
  openFromProfile,
  pressControl,
  setControlValue,
} from '../../support/app';
import { buildTestContactRequest } from '../../support/directory';
import { createUser, readDocument, TRAINER, writeDocument } from '../../support/server';
import { buildActiveLink } from '../../support/trainers';
import { createProfileOwner } from './directorySupport';

async function createRequest(profileOverrides, userOverrides) {
  const sender = await createUser();
  const { user: recipient, profile } = await createProfileOwner(profileOverrides, userOverrides);
  const request = buildTestContactRequest(sender, profile);
  await writeDocument(`contactRequests/${request.id}`, request);
  return { sender, recipient, request };
}

async function openInbox(profileOverrides = {}, userOverrides = {}) {
  const { sender, recipient, request } = await createRequest(profileOverrides, userOverrides);
  await openFromProfile(recipient, 'Contact requests');
  await expectText(request.message);
  return { sender, recipient };
}

async function replyTo({ username }, text) {
  await pressControl(`Reply to ${username}`);
  await fillField('Your reply', text);
  await pressControl('Send reply');
  await expectText('No new requests');
}

test('the sender sees the trainer’s reply', async () => {
  const { sender } = await openInbox();
  await replyTo(sender, 'Yes, on Tuesdays.');
  await openFromProfile(sender, 'Contact requests');
  await expectText('Yes, on Tuesdays.');
});

test('a trainer blocks the sender while declining', async () => {
  const { sender, recipient } = await openInbox();
  await pressControl(`Decline the request from ${sender.username}`);
  await setControlValue(`Also block ${sender.username}`, true);
  await pressControl('Decline request');
  await expectText('No new requests');
  expect(await readDocument(`blocks/${recipient.id}:${sender.id}`)).toBeDefined();
});

test('a trainer’s inbox opens the invitation with the sender’s username', async () => {
  const { sender } = await openInbox({}, TRAINER);
  await pressControl(`Invite ${sender.username} as a client`);
  expect(await screen.findByDisplayValue(sender.username)).toBeOnTheScreen();
});

test('after an invitation is sent, the request says Invited in place of the offer', async () => {
  const { sender } = await openInbox({}, TRAINER);
  await pressControl(`Invite ${sender.username} as a client`);
  await pressControl('Send invitation');
  await expectText('Invited as client');
  await expectNoText('Invite as client');
});

test.each([
  ['active', 'Your client', 'Invite as client'],
  ['ended', 'Invite as client', 'Your client'],
])('a request from a member with an %s link shows "%s"', async (state, expected, unexpected) => {
  const { sender, recipient } = await createRequest({}, TRAINER);
  const link = buildActiveLink(recipient, sender, { state });
  await writeDocument(`clientLinks/${link.id}`, link);
  await openFromProfile(recipient, 'Contact requests');
  await expectText(expected);
  await expectNoText(unexpected);
});

test('a studio’s inbox offers no client invitation', async () => {
  const { sender } = await openInbox({ type: 'studio' });
  // A trainer's offer appears only after a query, which ends during this round trip.
  await replyTo(sender, 'Yes, on Tuesdays.');
  await pressControl('Answered', 'radio');
  await expectText('Yes, on Tuesdays.');
  await expectNoText('Invite as client');
});
