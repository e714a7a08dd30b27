import { sumBy } from '@fuelmark/domain/numbers';
import {
  findWorkout,
  listScheduledWorkoutIds,
  type ProgramContent,
} from '@fuelmark/domain/programs';
import { estimateWorkoutMinutes } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inset, Section, StatStrip, Text } from '../../../components/ui';
import { formatNumber } from '../../../i18n/format';
import { ProgramWeeks } from './ProgramWeeks';

export function ProgramOverview({ program }: { program: ProgramContent }): ReactElement {
  const { t } = useTranslation('trainers');
  const weekCount = program.weeks.length;
  const workoutIds = listScheduledWorkoutIds(program.weeks);
  const minutes = sumBy(workoutIds, (id) =>
    estimateWorkoutMinutes(findWorkout(program.workouts, id)?.blocks ?? []),
  );
  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          {program.name}
        </Text>
        <Inset>
          <StatStrip
            stats={[
              {
                value: formatNumber(weekCount),
                label: t('programs.stats.weeks', { count: weekCount }),
              },
              {
                value: formatNumber(workoutIds.length),
                label: t('programs.stats.workouts', { count: workoutIds.length }),
              },
              {
                value: formatNumber(minutes / weekCount),
                label: t('programs.stats.weeklyMinutes'),
              },
            ]}
          />
        </Inset>
      </Card>
      <Section title={t('programs.weeks')}>
        <ProgramWeeks program={program} />
      </Section>
    </>
  );
}
