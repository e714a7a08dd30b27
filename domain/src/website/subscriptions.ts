/** A start, renewal or end of something that the website bills. */
export interface SubscriptionChange {
  changedAt: number;
  /** Null when the subscription ended. */
  expiresAt: number | null;
}

/** The document `clientSubscriptions/{id}`. It is a status only and grants no access to data. */
export interface ClientSubscription extends SubscriptionChange {
  id: string;
  trainerId: string;
  clientId: string;
}

export function getClientSubscriptionId(trainerId: string, clientId: string): string {
  return `${trainerId}:${clientId}`;
}

export function isSubscriptionActive(change: SubscriptionChange | null, time: number): boolean {
  return (change?.expiresAt ?? 0) > time;
}

/** Sorts the change that prevails last: the later one or, at the same time, the one that ends first. */
export function compareChanges(first: SubscriptionChange, second: SubscriptionChange): number {
  return first.changedAt - second.changedAt || (second.expiresAt ?? 0) - (first.expiresAt ?? 0);
}

/** Returns `history` with `change`, sorted and without duplicates. */
export function addChange(
  history: readonly SubscriptionChange[],
  change: SubscriptionChange,
): SubscriptionChange[] {
  const otherChanges = history.filter((other) => compareChanges(other, change) !== 0);
  return [...otherChanges, change].sort(compareChanges);
}

export function wasSubscribedAt(history: readonly SubscriptionChange[], time: number): boolean {
  return isSubscriptionActive(history.findLast(({ changedAt }) => changedAt <= time) ?? null, time);
}
