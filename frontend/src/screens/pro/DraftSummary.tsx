import { EQUIPMENT } from '@fuelmark/domain/accounts';
import { findExerciseById } from '@fuelmark/domain/exercises';
import type { GeneratedWorkout } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Stack, Text } from '../../components/ui';
import { formatMinutes } from '../../i18n/formatWorkout';

export function DraftSummary({ workout }: { workout: GeneratedWorkout }): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const usedEquipment = EQUIPMENT.filter((item) =>
    workout.blocks.some(({ exerciseId }) => findExerciseById(exerciseId)?.equipment.includes(item)),
  );
  return (
    <Stack gap="sm">
      <Text variant="title" role="heading">
        {workout.title}
      </Text>
      <Row gap="sm" isWrapping>
        <Badge icon="time-outline" label={formatMinutes(workout.minutes)} />
        {usedEquipment.length === 0 && <Badge icon="body" label={t('workout.bodyweight')} />}
        {usedEquipment.map((item) => (
          <Badge key={item} icon="barbell" label={t(`common:equipment.${item}`)} />
        ))}
        {workout.inputs.soreAreas.map((area) => (
          <Badge key={area} label={t(`workout.sparedAreas.${area}`)} />
        ))}
      </Row>
    </Stack>
  );
}
