import type { Exercise } from '@fuelmark/domain/exercises';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEquipment, formatMuscles } from '../../i18n/formatWorkout';
import { Badge, Inset, Row, Sheet, Stack, Text } from '../ui';

interface ExerciseGuideSheetProps {
  exercise: Exercise;
  onClose: () => void;
}

export function ExerciseGuideSheet({ exercise, onClose }: ExerciseGuideSheetProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const loadedAreas = exercise.loadedAreas.map((area) => t(`common:bodyAreas.${area}`));
  const facts = [
    { label: t('guide.primaryMuscles'), text: formatMuscles(exercise.primaryMuscles) },
    { label: t('guide.secondaryMuscles'), text: formatMuscles(exercise.secondaryMuscles) },
    { label: t('guide.loadedAreas'), text: loadedAreas.join(', ') },
    { label: t('guide.equipment'), text: formatEquipment(exercise.equipment) },
  ].filter(({ text }) => text !== '');
  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <Row gap="sm" isWrapping>
        <Badge label={t(`guide.difficulty.${exercise.difficulty}`)} color="accentText" />
        <Badge label={t(`guide.impact.${exercise.impact}`)} />
        {exercise.isEachSide && <Badge label={t('guide.eachSide')} />}
      </Row>
      <Inset gap="xs">
        <Text variant="label">{t('guide.title')}</Text>
        <Text variant="row">{exercise.instructions}</Text>
      </Inset>
      {facts.map(({ label, text }) => (
        <Stack key={label} gap="none" accessible>
          <Text variant="label">{label}</Text>
          <Text>{text}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
