import type { GeneratedWorkout } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Stack, Text } from '../../components/ui';
import { formatMinutes } from '../../i18n/formatWorkout';

export function DraftSummary({ workout }: { workout: GeneratedWorkout }): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const { equipment, soreAreas } = workout.inputs;
  const [firstItem, ...otherItems] = equipment;
  const equipmentName = firstItem ? t(`common:equipment.${firstItem}`) : t('workout.bodyweight');
  return (
    <Stack gap="sm">
      <Text variant="title" role="heading">
        {workout.title}
      </Text>
      <Row gap="sm" isWrapping>
        <Badge icon="time-outline" label={formatMinutes(workout.minutes)} />
        <Badge
          icon="barbell"
          label={otherItems.length > 0 ? `${equipmentName} +${otherItems.length}` : equipmentName}
        />
        {soreAreas.map((area) => (
          <Badge key={area} label={t(`workout.sparedAreas.${area}`)} />
        ))}
      </Row>
    </Stack>
  );
}
