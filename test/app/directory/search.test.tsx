import { setSuspensionContract } from '@fuelmark/domain/reports';
import { screen } from '@testing-library/react-native';
import { randomInt } from 'node:crypto';
import { createFakeLocationProvider } from '../../../dev/fakes/locationProvider';
import {
  expectDocument,
  expectNoText,
  expectText,
  fillField,
  findControl,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { ADMIN, connectClient, createUser, updateDocument } from '../../support/server';
import { buildUniqueCity, createProfileOwner } from './directorySupport';

async function openDirectory(serviceOverrides = {}) {
  await launchAsNewUser({}, serviceOverrides);
  await pressControl('Feed', 'tab');
  await pressControl('Find a trainer');
}

async function searchCity({ city, name }) {
  await fillField('Search by city', 'Nowhere');
  await expectText('No results in “Nowhere”');
  await fillField('Search by city', city);
  await expectText(name);
}

async function openProfile(profile) {
  await openDirectory();
  await searchCity(profile);
  await pressControl(profile.name);
}

test('city search ignores case and accents', async () => {
  const { profile } = await createProfileOwner();
  await openDirectory();
  await searchCity({ ...profile, city: profile.city.replace('Évora', 'EVORA') });
});

test('the Studios filter hides trainers', async () => {
  const city = buildUniqueCity();
  const trainer = await createProfileOwner({ city });
  const studio = await createProfileOwner({ city, type: 'studio' });
  await openDirectory();
  await searchCity(trainer.profile);
  await pressControl('Studios', 'radio');
  await expectNoText(trainer.profile.name);
  await expectText(studio.profile.name);
});

test('Nearby lists the profiles in range, closest first', async () => {
  const center = { lat: randomInt(-60, 40), lng: randomInt(-170, 170) };
  const [distant, close] = await Promise.all(
    [-0.3, 0.05, 2].map((offset) =>
      createProfileOwner({ location: { ...center, lat: center.lat + offset } }),
    ),
  );
  await openDirectory({ locationProvider: createFakeLocationProvider('granted', center) });
  await pressControl('Nearby');
  await expectText(/^\d+ (mi|km)$/);
  const names = screen.getAllByText(/^Coach /).map(({ props }) => props.children);
  expect(names).toEqual([close.profile.name, distant.profile.name]);
});

test('a denied location permission leaves city search', async () => {
  const { profile } = await createProfileOwner();
  await openDirectory({ locationProvider: createFakeLocationProvider('denied') });
  await pressControl('Nearby');
  await findControl('Open Settings');
  await searchCity(profile);
});

test('offline, the directory asks for a connection', async () => {
  const { device } = await launchAsNewUser();
  await pressControl('Feed', 'tab');
  device.network.setOnline(false);
  await pressControl('Find a trainer');
  await findControl('Nearby');
  await expectText('Needs connection');
});

test('the profile of a trainer who was suspended after the search is no longer listed', async () => {
  const { profile } = await createProfileOwner();
  await openDirectory();
  await searchCity(profile);
  const admin = await connectClient(await createUser(ADMIN));
  await admin.callFunction(setSuspensionContract, { userId: profile.id, isSuspended: true });
  await expectDocument(`directoryProfiles/${profile.id}`, { verified: false });
  await pressControl(profile.name);
  await expectText('This profile is no longer listed');
});

test('a sent contact request shows on the profile as waiting', async () => {
  await openProfile((await createProfileOwner()).profile);
  await pressControl('Request contact');
  await fillField('Message', 'Any room on Mondays?');
  await pressControl('Send request');
  await expectText('Waiting');
  expect(await findControl('Request sent')).toBeDisabled();
});

test('a refused contact request keeps its text', async () => {
  const { profile } = await createProfileOwner();
  await openProfile(profile);
  await pressControl('Request contact');
  await fillField('Message', 'Any room on Mondays?');
  await updateDocument(`directoryProfiles/${profile.id}`, { verified: false });
  await pressControl('Send request');
  await expectText('This profile isn’t taking requests.');
  expect(screen.getByDisplayValue('Any room on Mondays?')).toBeOnTheScreen();
});
