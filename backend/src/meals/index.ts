import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import type { FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { updateLoggedDates } from './updateLoggedDates';

export function createMealFunctions(): FunctionMap {
  return {
    updateLoggedDates: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'users/{userId}/mealEntries/{entryId}' },
      redactErrors('updateLoggedDates', async ({ data, params }) => {
        // Only account deletion removes a document. The app's deletions are tombstones.
        if (!data?.after.exists) return;
        await updateLoggedDates(params.userId, {
          previousDate: data.before.get('date') ?? null,
          currentDate: data.after.get('date') ?? null,
        });
      }),
    ),
  };
}
