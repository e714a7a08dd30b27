import { findExerciseById } from '@fuelmark/domain/exercises';
import {
  addSet,
  type DraftExercise,
  resolveExercise,
  selectCompletedSets,
  updateByKey,
} from '@fuelmark/domain/workoutDrafts';
import { exceedsRecord } from '@fuelmark/domain/workoutProgress';
import { type ExerciseSummary, MAX_SETS_PER_EXERCISE } from '@fuelmark/domain/workouts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, Stack, Text, Touchable } from '../../../components/ui';
import { heights, spacing } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { formatMuscles, formatRest } from '../../../i18n/formatWorkout';
import { CollapsedExercise } from './CollapsedExercise';
import type { EditorActions } from './editorActions';
import type { OpenMenu } from './ExerciseMenu';
import { RecordBadge } from './RecordBadge';
import { SetTable } from './SetTable';

interface ExerciseCardProps {
  exercise: DraftExercise;
  summary: ExerciseSummary | undefined;
  isNext: boolean;
  actions: EditorActions;
  onOpenMenu: (menu: OpenMenu) => void;
}

export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  summary,
  isNext,
  actions,
  onOpenMenu,
}: ExerciseCardProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { key, name, isExpanded } = exercise;
  const updateExercise = (getUpdated: (draft: DraftExercise) => DraftExercise): void =>
    actions.updateExercises((exercises) => updateByKey(exercises, key, getUpdated));
  const toggleExpansion = (): void =>
    updateExercise((draft) => ({ ...draft, isExpanded: !isExpanded }));

  const [completed] = selectCompletedSets([exercise]).map(resolveExercise);
  const recordBadge = completed && summary && exceedsRecord(completed, summary.records) && (
    <RecordBadge />
  );
  if (!isExpanded) {
    return (
      <CollapsedExercise
        exercise={exercise}
        isNext={isNext}
        badge={recordBadge}
        onPress={toggleExpansion}
      />
    );
  }

  const caption = joinDetails(
    formatMuscles(findExerciseById(exercise.exerciseId)?.primaryMuscles.slice(0, 1) ?? []),
    exercise.isEachSide && t('sets.eachSide'),
    actions.checklist && formatRest(exercise.restSeconds),
  );
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Touchable
          label={name}
          accessibilityHint={caption}
          aria-expanded
          onPress={toggleExpansion}
          style={styles.title}
        >
          <Stack gap="none" isFlexible>
            <Text variant="cardTitle">{name}</Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </Stack>
          {recordBadge}
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          variant="muted"
          label={t('exerciseMenu.open', { name })}
          onPress={() => onOpenMenu({ exerciseKey: key, page: 'actions' })}
        />
      </Row>
      <SetTable exercise={exercise} lastSets={summary?.lastSets ?? []} actions={actions} />
      <Button
        variant="link"
        icon="add"
        label={t('sets.add')}
        accessibilityLabel={t('sets.addTo', { name })}
        isDisabled={exercise.sets.length >= MAX_SETS_PER_EXERCISE}
        onPress={() => updateExercise(addSet)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  title: {
    flex: 1,
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
