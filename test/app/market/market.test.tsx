import { TIERS } from '@fuelmark/domain/products';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  expectDocument,
  expectNoText,
  expectText,
  findControl,
  launchAsNewUser,
  pressControl,
} from '../../support/app';
import { buildTestListing } from '../../support/market';
import { buildTestProduct } from '../../support/products';
import {
  createUser,
  deleteDocument,
  MINOR,
  TRAINER,
  updateDocument,
  writeDocument,
} from '../../support/server';
import { createListing } from './marketSupport';

async function openMarket(userOverrides = {}) {
  const launch = await launchAsNewUser(userOverrides);
  await pressControl('Market', 'tab');
  return launch;
}

async function openItem(listing, userOverrides = {}) {
  const launch = await openMarket(userOverrides);
  await pressControl(new RegExp(listing.name));
  await findControl('Report this listing');
  return launch;
}

describe('a Market of two pages', () => {
  const LISTING_COUNT = 24;

  beforeAll(() =>
    Promise.all(
      Array.from({ length: LISTING_COUNT }, (_, index) => {
        const product = buildTestProduct({ id: `paged-${index}`, name: `Paged ${index}` });
        const tier = TIERS[index % TIERS.length];
        const listing = buildTestListing({ ...product, tier }, { price: 9000 - index * 100 });
        return writeDocument(`listings/${listing.id}`, listing);
      }),
    ),
  );

  function listCards() {
    return screen.queryAllByLabelText(/^Paged/).map(({ props }) => {
      const [, , price, tier] = props.accessibilityLabel.split(' · ');
      return { price, tier };
    });
  }

  test('acceptance check 8: sorted by tier, Gold comes first and Unverified last across pages', async () => {
    await openMarket();
    await findControl('Sort: Tier');
    const expectedTiers = ['Gold', 'Silver', 'Bronze', 'Unverified'].flatMap((tier) =>
      Array(6).fill(tier),
    );
    await waitFor(() => expect(listCards().map(({ tier }) => tier)).toEqual(expectedTiers));
  });

  test('sorted by price, the lowest comes first across pages', async () => {
    await openMarket();
    await pressControl('Sort: Tier');
    await pressControl('Price, low to high', 'radio');
    const expectedPrices = Array.from({ length: LISTING_COUNT }, (_, index) => `$${67 + index}.00`);
    await waitFor(() => expect(listCards().map(({ price }) => price)).toEqual(expectedPrices));
  });

  test('the tier filter shows every item of that tier and no other', async () => {
    await openMarket();
    await pressControl('Unverified', 'radio');
    await waitFor(() =>
      expect(listCards().map(({ tier }) => tier)).toEqual(Array(6).fill('Unverified')),
    );
  });
});

test("a listing's tier follows its product's re-scoring", async () => {
  const { id } = await createListing();
  await updateDocument(`products/${id}`, { tier: 'unverified' });
  await expectDocument(`listings/${id}`, { tier: 'unverified' });
});

test('Buy opens the checkout address with the referral code', async () => {
  const { referralCode } = await createUser(TRAINER);
  const { user } = await openItem(await createListing(), { referredByCode: referralCode });
  await pressControl('Buy for $40.00');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://shop.example.com/item?size=1&user=${user.id}&ref=${referralCode}`,
  );
});

test("Item Detail discloses the trainer's share", async () => {
  const { referralCode, username } = await createUser(TRAINER);
  await openItem(await createListing(), { referredByCode: referralCode });
  await expectText(`Shopping with ${username}’s code. They earn 5%.`);
});

test("a member's code earns nothing, so no share is disclosed", async () => {
  const { referralCode } = await createUser();
  await openItem(await createListing(), { referredByCode: referralCode });
  await expectNoText(/Shopping with/);
});

test('a sold-out item cannot be bought', async () => {
  await openItem(await createListing({ stock: 0 }));
  expect(await findControl('Sold out')).toBeDisabled();
});

test('a minor cannot buy a supplement', async () => {
  await openItem(await createListing({}, { kind: 'supplement' }), MINOR);
  expect(await findControl('For ages 18 and over')).toBeDisabled();
});

test('Buy needs a connection', async () => {
  const { device } = await openItem(await createListing());
  device.network.setOnline(false);
  expect(await findControl('Needs connection')).toBeDisabled();
});

test('offline, the Market says "Needs connection" until the connection returns', async () => {
  const listing = await createListing();
  const { device } = await launchAsNewUser();
  device.network.setOnline(false);
  await pressControl('Market', 'tab');
  await expectText('Needs connection');
  device.network.setOnline(true);
  await expectText(listing.name);
});

test('an item that was removed since the list loaded says so, and leaves the list', async () => {
  const listing = await createListing();
  await openMarket();
  await expectText(listing.name);
  await deleteDocument(`listings/${listing.id}`);
  await pressControl(new RegExp(listing.name));
  await expectText('This item is no longer for sale');
  await pressControl('Go back');
  await findControl('Sort: Tier');
  await expectNoText(listing.name);
});

test('a member reports a listing to the admins', async () => {
  const listing = await createListing();
  await openItem(listing);
  await pressControl('Report this listing');
  await pressControl(/misleading/i, 'radio');
  await pressControl('Send report');
  await expectDocument(`reports/listing:${listing.id}`, { status: 'open' });
});
