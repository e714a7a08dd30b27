import { getListings } from '@fuelmark/backend/src/market/collections';
import { getUserReference } from '@fuelmark/backend/src/platform/firestore';
import { getPort } from '../../emulatorSettings';
import { seedUser } from '../../seed/accounts';
import { startWebsite } from '../../website/startWebsite';
import type { AppDriver, Scenarios } from '../AppDriver';

const TRAINER_CODE = 'MAYAK222';

async function openMarket(app: AppDriver, loginName: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Market', 'tab');
  await app.findControl('Photo of Whey isolate', 'img').locator('img').waitFor();
}

async function openFromProfile(app: AppDriver, loginName: string, row: string): Promise<void> {
  await app.signIn(loginName);
  await app.pressControl('Profile');
  await app.pressControl(row);
}

export const scenarios: Scenarios = {
  async browse(app) {
    await openMarket(app, 'member');
    await app.waitForText('They earn 5%');
    await app.saveScreenshot('market');
    await app.scrollToText('Maple pecan granola');
    await app.saveScreenshot('market-scrolled');
    await app.pressControl('Sort: Tier');
    await app.saveScreenshot('sort');
    await app.pressControl('Price, high to low', 'radio');
    await app.pressControl(/^Whey isolate/);
    await app.waitForText('Buy for $40.00');
    await app.saveScreenshot('item');
    await app.scrollToText('Add to meal log');
    await app.saveScreenshot('item-scrolled');
    await app.pressControl('Report this listing');
    await app.saveScreenshot('item-report');
    await app.pressControl('Dismiss');
    await app.pressControl('Back');
    await app.pressControl(/^Omega-3/);
    await app.findControl('Sold out').waitFor();
    await app.saveScreenshot('item-sold-out');
  },

  async unavailable(app) {
    await openMarket(app, 'empty');
    await app.stallRequests('firestore');
    await app.pressControl('Silver', 'radio');
    await app.saveScreenshot('market-loading');
    await app.setOffline(true);
    await app.saveScreenshot('market-offline');
    await app.pressControl('All', 'radio');
    await app.saveScreenshot('market-offline-loaded');
  },

  async empty(app) {
    const { docs } = await getListings().get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    try {
      await app.signIn('empty');
      await app.pressControl('Market', 'tab');
      await app.waitForText('Nothing for sale yet');
      await app.saveScreenshot('market-empty');
      await app.pressControl('Gold', 'radio');
      await app.waitForText('Show all tiers');
      await app.saveScreenshot('market-empty-tier');
    } finally {
      await Promise.all(docs.map((snapshot) => snapshot.ref.set(snapshot.data())));
    }
  },

  async earnings(app) {
    await openFromProfile(app, 'trainer', 'Trainer dashboard');
    await app.pressControl('Earnings', 'radio');
    await app.waitForText('$128.00 order');
    await app.saveScreenshot('earnings');
    await app.pressControl('See all');
    await app.waitForText('$214.50 order');
    await app.saveScreenshot('referred-orders');
  },

  async minor(app) {
    await seedUser('teen_shopper', { birthYear: new Date().getFullYear() - 15 });
    await openMarket(app, 'teen_shopper');
    await app.pressControl('Unverified', 'radio');
    await app.pressControl(/^Blue razz/);
    await app.waitForText('For ages 18 and over');
    await app.saveScreenshot('item-minor');
  },

  async invite(app) {
    await seedUser('pat_invited');
    await openFromProfile(app, 'pat_invited', 'Invites and codes');
    await app.saveScreenshot('invite');
    await app.fillField('Invite code', 'ZZZZ9999');
    await app.pressControl('Apply');
    await app.waitForText('No member has that invite code.');
    await app.saveScreenshot('invite-error');
    await app.fillField('Invite code', TRAINER_CODE);
    await app.pressControl('Apply');
    await app.waitForText('Invited by maya_k');
    await app.saveScreenshot('invite-code-in-use');
  },

  async website(app) {
    const website = await startWebsite();
    const websiteUrl = `http://127.0.0.1:${getPort('website')}`;
    try {
      await app.page.goto(`${websiteUrl}/invite/${TRAINER_CODE}`);
      await app.saveScreenshot('website-invite');
      await app.pressControl('Open the browser preview', 'link');
      await app.scrollToText('Invited by maya_k');
      await app.saveScreenshot('sign-up-invited');
      const buyer = await seedUser('lee_buys');
      await openMarket(app, 'lee_buys');
      await app.waitForText('They earn 5%');
      await app.pressControl(/^Whey isolate/);
      await app.pressControl('Buy for $40.00');
      await app.waitForText('Referral code');
      await app.saveScreenshot('website-checkout');
      await app.pressControl('Pay $40.00');
      await app.waitForText('Newest first');
      await app.saveScreenshot('website-orders');
      await app.page.goto(`${websiteUrl}/trainer-plan?user=${buyer.id}`);
      await app.pressControl('Subscribe for 30 days');
      await app.waitForText('is subscribed');
      await app.saveScreenshot('website-trainer-plan');
    } finally {
      website.close();
    }
  },

  async adminListings(app) {
    await openFromProfile(app, 'admin', 'Moderation');
    await app.pressControl('Listings');
    await app.waitForText('Chia seeds');
    await app.saveScreenshot('admin-listings');
    await app.pressControl('Maple pecan granola');
    await app.waitForText('Edit listing');
    await app.saveScreenshot('admin-listing-edit');
    await app.pressControl('Remove listing');
    await app.saveScreenshot('admin-listing-remove');
    await app.pressControl('Cancel');
    await app.pressControl('Back');
    await app.pressControl('New listing');
    await app.saveScreenshot('admin-choose-product');
    await app.pressControl('Create a product');
    await app.saveScreenshot('admin-new-product');
    await app.pressControl('Back');
    await app.pressControl('New listing');
    await app.fillField('Search products', 'hillmill');
    await app.waitForText('Rolled oats');
    await app.saveScreenshot('admin-choose-product-results');
    await app.pressControl('Rolled oats');
    await app.fillField('Price', '4.999');
    await app.fillField('Checkout address', 'http://shop.example.com/oats');
    await app.pressControl('Publish listing');
    await app.saveScreenshot('admin-listing-errors');
  },

  async adminReferrals(app) {
    const admin = await seedUser('kim_payouts', { role: 'admin' });
    await openFromProfile(app, 'kim_payouts', 'Moderation');
    await app.pressControl('Referral shares');
    await app.pressControl(/order FM-1048/, 'checkbox');
    await app.pressControl(/order FM-1045/, 'checkbox');
    await app.saveScreenshot('admin-referrals');
    await app.pressControl('Mark 2 shares paid');
    await app.saveScreenshot('admin-referrals-confirm');
    await app.pressControl('Dismiss');
    await app.pressControl('Paid', 'radio');
    await app.waitForText('Paid out');
    await app.saveScreenshot('admin-referrals-paid');
    await getUserReference(admin.id).update({ role: 'member' });
    await app.pressControl('Void', 'radio');
    await app.waitForText('That didn’t load');
    await app.saveScreenshot('admin-referrals-error');
  },
};
