import {
  type DraftExercise,
  type DraftSet,
  enterSetText,
  findSetError,
  getSetText,
  updateByKey,
} from '@fuelmark/domain/workoutDrafts';
import type { LoadUnit, SetField } from '@fuelmark/domain/workouts';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FieldError, Row, Text, TextInput, Touchable } from '../../../components/ui';
import { SetNumber } from '../../../components/workouts/SetNumber';
import { colors, getTint, heights, radii, spacing, typography } from '../../../constants/theme';
import { getValidationMessage } from '../../../i18n/messages';
import { columnStyles, MAX_CELL_FONT_SCALE } from './columnStyles';
import type { EditorActions } from './editorActions';
import { SetControls } from './SetControls';
import { SetMenu } from './SetMenu';

/** Every prop is a primitive or keeps its identity, so a change re-renders only its own row. */
interface SetRowProps {
  exerciseKey: number;
  set: DraftSet;
  /** Names the set to a screen reader. */
  label: string;
  number: number;
  fields: readonly SetField[];
  unit: LoadUnit;
  /** null hides the column. */
  previousText: string | null;
  /** The first set that is not completed. */
  isCurrent: boolean;
  isOnlySet: boolean;
  actions: EditorActions;
}

export const SetRow = memo(function SetRow(props: SetRowProps): ReactElement {
  const { exerciseKey, set, label, unit, previousText, isCurrent } = props;
  const { checklist, updateExercises } = props.actions;
  const { t } = useTranslation('workouts');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const error = findSetError(set);
  const isChecked = checklist !== null && set.isCompleted;
  const isUpcoming = checklist !== null && !set.isCompleted && !isCurrent;
  const updateExercise = (getUpdated: (draft: DraftExercise) => DraftExercise): void =>
    updateExercises((exercises) => updateByKey(exercises, exerciseKey, getUpdated));
  return (
    <View style={[styles.container, isChecked && styles.checked]}>
      <Row style={columnStyles.row}>
        <Touchable
          label={t('sets.options', { set: label })}
          accessibilityHint={t(`sets.types.${set.initial.type}`)}
          onPress={() => setIsMenuOpen(true)}
          style={[columnStyles.control, styles.number]}
        >
          <SetNumber type={set.initial.type} number={props.number} />
        </Touchable>
        {previousText !== null && (
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={columnStyles.previous}
          >
            {previousText}
          </Text>
        )}
        {props.fields.map((field) => (
          <View key={field} style={columnStyles.input}>
            <TextInput
              label={t(`sets.fieldLabels.${field}`, { set: label })}
              value={getSetText(set, field, unit)}
              placeholder={t(field === 'seconds' ? 'sets.emptyClock' : 'sets.emptyNumber')}
              onChangeText={(text) =>
                updateExercise((draft) => enterSetText(draft, set.key, field, text))
              }
              keyboardType={field === 'load' || field === 'distance' ? 'decimal-pad' : 'number-pad'}
              returnKeyType="done"
              // On Android, a drag that starts on a centered single-line input does not scroll.
              multiline={Platform.OS === 'android'}
              submitBehavior="blurAndSubmit"
              selectTextOnFocus
              maxLength={9}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={[
                styles.input,
                isChecked && styles.checkedInput,
                isUpcoming && styles.upcomingInput,
                error?.field === field && styles.invalidInput,
              ]}
            />
          </View>
        ))}
        {checklist && (
          <SetControls
            exerciseKey={exerciseKey}
            set={set}
            label={label}
            unit={unit}
            isTimed={props.fields.includes('seconds')}
            isCurrent={isCurrent}
            isValid={error === null}
            checklist={checklist}
          />
        )}
      </Row>
      {error && (
        <View style={styles.error}>
          <FieldError message={getValidationMessage(error.message) ?? ''} />
        </View>
      )}
      {isMenuOpen && (
        <SetMenu
          title={label}
          set={set}
          canRemove={!props.isOnlySet}
          onChange={updateExercise}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  checked: { backgroundColor: getTint('success', 0.1) },
  number: { minHeight: heights.touchTarget, justifyContent: 'center' },
  input: {
    minHeight: heights.touchTarget,
    padding: 0,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
    fontSize: typography.cardTitle.fontSize,
    fontWeight: typography.cardTitle.fontWeight,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
  checkedInput: { backgroundColor: 'transparent' },
  upcomingInput: { color: colors.secondaryText },
  invalidInput: { borderColor: colors.danger },
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
