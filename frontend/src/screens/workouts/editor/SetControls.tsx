import { type DraftSet, resolveSet } from '@fuelmark/domain/workoutDrafts';
import type { LoadUnit } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../../components/ui';
import { colors, heights, radii } from '../../../constants/theme';
import { columnStyles } from './columnStyles';
import type { ChecklistActions } from './editorActions';

interface SetControlsProps {
  exerciseKey: number;
  set: DraftSet;
  label: string;
  unit: LoadUnit;
  isTimed: boolean;
  isCurrent: boolean;
  isValid: boolean;
  checklist: ChecklistActions;
}

/** A set's checkbox and, for a timed set, the button that starts its countdown. */
export function SetControls({
  exerciseKey,
  set,
  label,
  unit,
  isTimed,
  isCurrent,
  isValid,
  checklist,
}: SetControlsProps): ReactElement {
  const { t } = useTranslation('workouts');
  const address = { exerciseKey, setKey: set.key };
  const seconds = resolveSet(set, unit).seconds ?? 0;
  const { isCompleted } = set;
  return (
    <>
      {isTimed && (
        <View style={columnStyles.control}>
          {!isCompleted && (
            <IconButton
              icon="play"
              variant={isCurrent ? 'tinted' : 'muted'}
              label={t('sets.startCountdown', { set: label })}
              haptic="light"
              isDisabled={seconds === 0 || !isValid}
              onPress={() => {
                Keyboard.dismiss();
                checklist.startCountdown(address, seconds);
              }}
            />
          )}
        </View>
      )}
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isCompleted}
        haptic={isCompleted ? 'light' : 'success'}
        isDisabled={!isValid && !isCompleted}
        onPress={() => {
          Keyboard.dismiss();
          if (isCompleted) checklist.reopenSet(address);
          else checklist.completeSet(address);
        }}
        style={[
          columnStyles.control,
          styles.checkbox,
          isCurrent && styles.current,
          isCompleted && styles.checked,
        ]}
      >
        <Icon name="checkmark" size={24} color={isCompleted ? 'onAccent' : 'secondaryText'} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raised,
  },
  current: { borderColor: colors.accent },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
});
