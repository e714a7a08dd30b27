import { type LocalDate, localDateSchema } from '@fuelmark/domain/dates';
import {
  addDate,
  getLoggedDatesPath,
  includesDate,
  type LoggedDates,
  mealEntriesCollection,
  removeDate,
} from '@fuelmark/domain/meals';
import { getFirestore } from 'firebase-admin/firestore';
import { readActiveUser } from '../platform/activeUsers';
import { getUserCollection, type TypedDocument } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';

/** An entry's date before and after a write. null stands for a missing entry or a tombstone. */
interface DateChange {
  previousDate: LocalDate | null;
  currentDate: LocalDate | null;
}

function getLoggedDatesReference(userId: string): TypedDocument<LoggedDates> {
  return getFirestore().doc(getLoggedDatesPath(userId)) as TypedDocument<LoggedDates>;
}

/** Queries the entries instead of trusting the event, which can repeat or arrive out of order. */
async function recomputeDates(userId: string, dates: readonly LocalDate[]): Promise<void> {
  const reference = getLoggedDatesReference(userId);
  const entries = getUserCollection(userId, mealEntriesCollection.name);
  await runSerializedTransaction(reference, async (transaction) => {
    if (!(await readActiveUser(transaction, userId))) return;
    const storedRanges = (await transaction.get(reference)).data()?.ranges ?? [];
    let ranges = storedRanges;
    for (const date of dates) {
      const { empty } = await transaction.get(entries.where('date', '==', date).select().limit(1));
      ranges = empty ? removeDate(ranges, date) : addDate(ranges, date);
    }
    if (ranges !== storedRanges) transaction.set(reference, { ranges });
  });
}

export async function updateLoggedDates(
  userId: string,
  { previousDate, currentDate }: DateChange,
): Promise<void> {
  if (previousDate === currentDate) return;
  // Most writes add an entry to a date that is already listed, which needs no transaction.
  if (previousDate === null && currentDate !== null) {
    const loggedDates = (await getLoggedDatesReference(userId).get()).data();
    if (loggedDates && includesDate(loggedDates.ranges, currentDate)) return;
  }
  // The rules check only the format. A date such as 2027-13-45 would fail on every retry.
  const validDates = [previousDate, currentDate].flatMap(
    (date) => localDateSchema.safeParse(date).data ?? [],
  );
  await recomputeDates(userId, validDates);
}
