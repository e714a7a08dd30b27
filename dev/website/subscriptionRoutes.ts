import { getClientSubscriptions } from '@fuelmark/backend/src/market/collections';
import { getUserReference, requireData } from '@fuelmark/backend/src/platform/firestore';
import { getActivePlan, type User } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { getClientSubscriptionId, isSubscriptionActive } from '@fuelmark/domain/website';
import { html, type Markup, renderLayout, type Route } from './layout';
import { sendEvent } from './sendEvent';

const BILLING_PERIOD_MS = 30 * DAY_MS;

async function readUser(userId: string | null): Promise<User> {
  if (!userId) throw new Error('The address has no user id. Open this page from the app.');
  return requireData(await getUserReference(userId).get());
}

function renderSubscriptionForm({ username }: User, isActive: boolean): Markup {
  return html`<form method="post">
    <p><strong>${username}</strong> ${isActive ? 'is subscribed.' : 'is not subscribed.'}</p>
    <button name="action" value="start">${isActive ? 'Renew' : 'Subscribe'} for 30 days</button>
    ${isActive ? html`<button class="secondary" name="action" value="end">End now</button>` : ''}
  </form>`;
}

export const trainerPlanRoute: Route = {
  async renderPage({ url }) {
    const user = await readUser(url.searchParams.get('user'));
    const isActive = getActivePlan(user, Date.now()) === 'trainer';
    return renderLayout('Trainer plan', renderSubscriptionForm(user, isActive));
  },

  async submitForm({ url }, form) {
    const event = { occurredAt: Date.now(), userId: url.searchParams.get('user') ?? '' };
    const expiresAt = event.occurredAt + BILLING_PERIOD_MS;
    await sendEvent(
      form.get('action') === 'start'
        ? { type: 'trainerPlan.started', ...event, expiresAt }
        : { type: 'trainerPlan.ended', ...event },
    );
    return url.href;
  },
};

export const clientSubscriptionRoute: Route = {
  async renderPage({ id: trainerId, url }) {
    const trainer = await readUser(trainerId);
    const client = await readUser(url.searchParams.get('user'));
    const subscriptionId = getClientSubscriptionId(trainer.id, client.id);
    const subscription = (await getClientSubscriptions().doc(subscriptionId).get()).data() ?? null;
    const form = renderSubscriptionForm(client, isSubscriptionActive(subscription, Date.now()));
    return renderLayout(`Coaching with ${trainer.username}`, form);
  },

  async submitForm({ id: trainerId, url }, form) {
    const clientId = url.searchParams.get('user') ?? '';
    const event = { occurredAt: Date.now(), trainerId, clientId };
    const expiresAt = event.occurredAt + BILLING_PERIOD_MS;
    await sendEvent(
      form.get('action') === 'start'
        ? { type: 'clientSubscription.started', ...event, expiresAt }
        : { type: 'clientSubscription.ended', ...event },
    );
    return url.href;
  },
};
