import type { Assignment } from '@fuelmark/domain/trainers';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { QueryView, SkeletonCards } from '../../../components/ui';
import { useProgramQuery } from '../../../hooks/trainers/usePrograms';
import { WeekPlanCard } from '../programs/WeekPlanCard';

interface ClientWeekProps {
  assignment: Assignment;
  logs: readonly WorkoutLog[];
}

export function ClientWeek({
  assignment: { programId, startDate },
  logs,
}: ClientWeekProps): ReactElement {
  return (
    <QueryView query={useProgramQuery(programId)} skeleton={<SkeletonCards heights={[250]} />}>
      {(program) => <WeekPlanCard program={{ ...program, startDate }} logs={logs} />}
    </QueryView>
  );
}
