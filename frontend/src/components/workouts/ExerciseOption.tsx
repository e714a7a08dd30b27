import { isCatalogExercise, type LibraryExercise } from '@fuelmark/domain/exerciseSearch';
import { toExerciseReference } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/format';
import { formatEquipment, formatMuscles } from '../../i18n/formatWorkout';
import { IconButton, IconTile, Row, Stack, Text, Touchable } from '../ui';
import { ExerciseIcon } from './ExerciseIcon';

interface ExerciseOptionProps {
  exercise: LibraryExercise;
  isRecent: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onInspect: () => void;
}

export function ExerciseOption({
  exercise,
  isRecent,
  isSelected,
  onToggle,
  onInspect,
}: ExerciseOptionProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { name, primaryMuscles, equipment } = exercise;
  const isCustom = !isCatalogExercise(exercise);
  const details = joinDetails(
    isRecent && t('picker.recent'),
    formatMuscles(primaryMuscles.slice(0, 1)),
    isCustom ? t('picker.custom') : formatEquipment(equipment.slice(0, 1)),
  );
  return (
    <Row gap="none">
      <Touchable
        role="checkbox"
        label={name}
        accessibilityHint={details}
        aria-checked={isSelected}
        haptic="selection"
        onPress={onToggle}
        style={styles.option}
      >
        {isSelected ? (
          <IconTile icon="checkmark-circle" color="success" />
        ) : (
          <ExerciseIcon exercise={toExerciseReference(exercise)} />
        )}
        <Stack gap="xxs" isFlexible>
          <Text variant="row" color={isSelected ? 'success' : 'text'} numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption">{details}</Text>
        </Stack>
      </Touchable>
      <IconButton
        icon={isCustom ? 'create-outline' : 'information-circle-outline'}
        variant="muted"
        label={t(isCustom ? 'customExercise.edit' : 'guide.open', { name })}
        onPress={onInspect}
        style={styles.inspectButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
  inspectButton: { marginRight: -spacing.sm },
});
