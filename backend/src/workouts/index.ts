import { importWorkoutLogsContract } from '@fuelmark/domain/workoutImport';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { storeImportedLogs } from './importLogs';
import { summarizeLogChange } from './summarizeLogChange';

export function createWorkoutFunctions(): FunctionMap {
  return {
    importWorkoutLogs: defineCallable(
      importWorkoutLogsContract,
      { access: 'member' },
      ({ user, input }) => storeImportedLogs(user.id, input),
    ),
    updateExerciseSummaries: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'users/{userId}/workoutLogs/{logId}' },
      redactErrors('updateExerciseSummaries', ({ data, params }) =>
        summarizeLogChange({ ...params, before: data?.before.data(), after: data?.after.data() }),
      ),
    ),
  };
}
