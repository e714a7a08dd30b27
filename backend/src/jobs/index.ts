import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { RUNTIME_OPTIONS } from '../platform/runtimeOptions';
import { resumeStalledJobs } from './resumeStalledJobs';

export function createJobFunctions(): FunctionMap {
  return {
    resumeStalledJobs: onSchedule(
      { ...RUNTIME_OPTIONS, schedule: 'every 60 minutes' },
      redactErrors('resumeStalledJobs', () => resumeStalledJobs(Date.now())),
    ),
  };
}
