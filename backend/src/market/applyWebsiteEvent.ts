import type { WebsiteEvent } from '@fuelmark/domain/website';
import { recordClientSubscription } from './clientSubscriptions';
import { recordPayment, recordRefund } from './orders';
import { recordTrainerPlanChange } from './trainerPlans';

/** The stored result depends only on the set of events, not on their order or their repeats. */
export function applyWebsiteEvent(event: WebsiteEvent, now: number): Promise<void> {
  const change = {
    changedAt: event.occurredAt,
    expiresAt: 'expiresAt' in event ? event.expiresAt : null,
  };
  switch (event.type) {
    case 'order.paid':
      return recordPayment(event);
    case 'order.refunded':
      return recordRefund(event.orderId);
    case 'trainerPlan.started':
    case 'trainerPlan.ended':
      return recordTrainerPlanChange(event.userId, change, now);
    case 'clientSubscription.started':
    case 'clientSubscription.ended':
      return recordClientSubscription({
        trainerId: event.trainerId,
        clientId: event.clientId,
        ...change,
      });
  }
}
