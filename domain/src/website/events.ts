import { z } from 'zod';
import { idSchema } from '../contracts';
import { amountSchema, currencySchema } from '../money';

/** The lower bound refuses a time that was sent in seconds. */
const eventTimeSchema = z.int().min(1e12, 'Expected milliseconds since the Unix epoch');

const eventSchema = z.object({ occurredAt: eventTimeSchema });
const trainerPlanEventSchema = eventSchema.extend({ userId: idSchema });
const clientEventSchema = eventSchema.extend({ trainerId: idSchema, clientId: idSchema });

/** The body of a request to the webhook. */
export const websiteEventSchema = z.discriminatedUnion('type', [
  eventSchema.extend({
    type: z.literal('order.paid'),
    orderId: idSchema,
    amount: amountSchema,
    currency: currencySchema,
    /** As the buyer entered it. A code that belongs to nobody earns nothing. */
    referralCode: z.string().max(500).nullable().default(null),
    buyerId: idSchema.nullable().default(null),
    buyerEmail: z.string().trim().toLowerCase().max(320).nullable().default(null),
    items: z
      .array(z.object({ listingId: idSchema, quantity: z.int().positive() }))
      .max(100)
      .default([]),
  }),
  eventSchema.extend({ type: z.literal('order.refunded'), orderId: idSchema }),
  trainerPlanEventSchema.extend({
    type: z.literal('trainerPlan.started'),
    expiresAt: eventTimeSchema,
  }),
  trainerPlanEventSchema.extend({ type: z.literal('trainerPlan.ended') }),
  clientEventSchema.extend({
    type: z.literal('clientSubscription.started'),
    expiresAt: eventTimeSchema,
  }),
  clientEventSchema.extend({ type: z.literal('clientSubscription.ended') }),
]);
export type WebsiteEvent = z.output<typeof websiteEventSchema>;
export type WebsiteEventBody = z.input<typeof websiteEventSchema>;
export type OrderPaidEvent = Extract<WebsiteEvent, { type: 'order.paid' }>;
