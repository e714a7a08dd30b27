import { getListings, getOrders, type Order } from '@fuelmark/backend/src/market/collections';
import { requireData } from '@fuelmark/backend/src/platform/firestore';
import type { Listing } from '@fuelmark/domain/listings';
import { formatMoney } from '@fuelmark/frontend/src/i18n/formatMoney';
import { randomInt } from 'node:crypto';
import { html, type Markup, renderLayout, type Route } from './layout';
import { sendEvent } from './sendEvent';

const RECENT_ORDER_COUNT = 20;

async function readListing(listingId: string): Promise<Listing> {
  return requireData(await getListings().doc(listingId).get());
}

export const checkoutRoute: Route = {
  async renderPage({ id, url }) {
    const { brand, name, price, currency, stock } = await readListing(id);
    if (stock === 0) return renderLayout('Sold out', `${brand} ${name}`);
    // The id is part of the form, so that submitting it twice pays for one order.
    const orderId = `FM-${randomInt(1e7, 1e8)}`;
    return renderLayout(
      'Checkout',
      html`<form method="post">
        <h2>${brand} ${name}</h2>
        <input type="hidden" name="orderId" value="${orderId}" />
        <label
          >Referral code <input name="ref" value="${url.searchParams.get('ref') ?? ''}"
        /></label>
        <button>Pay ${formatMoney(price, currency)}</button>
      </form>`,
    );
  },

  async submitForm({ id, url }, form) {
    const { price, currency } = await readListing(id);
    await sendEvent({
      type: 'order.paid',
      occurredAt: Date.now(),
      orderId: form.get('orderId') ?? '',
      amount: price,
      currency,
      referralCode: form.get('ref'),
      buyerId: url.searchParams.get('user'),
      items: [{ listingId: id, quantity: 1 }],
    });
    return '/';
  },
};

function renderOrder({ id, payment, isRefunded }: Order): Markup {
  const total = payment ? formatMoney(payment.amount, payment.currency) : '';
  const refundButton = html`<button class="secondary" name="orderId" value="${id}">Refund</button>`;
  return html`<form method="post">
    <p><strong>${total}</strong> ${isRefunded ? 'refunded' : 'paid'} <small>${id}</small></p>
    ${isRefunded ? '' : refundButton}
  </form>`;
}

export const ordersRoute: Route = {
  async renderPage() {
    const { docs } = await getOrders()
      .orderBy('payment.orderedAt', 'desc')
      .limit(RECENT_ORDER_COUNT)
      .get();
    return renderLayout('Orders', [
      html`<small>Newest first. The app’s buttons open the other pages.</small>`,
      ...docs.map((snapshot) => renderOrder(snapshot.data())),
    ]);
  },

  async submitForm(_request, form) {
    const orderId = form.get('orderId') ?? '';
    await sendEvent({ type: 'order.refunded', occurredAt: Date.now(), orderId });
    return '/';
  },
};
