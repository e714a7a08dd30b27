import {
  changeSetType,
  type DraftExercise,
  type DraftSet,
  removeByKey,
} from '@fuelmark/domain/workoutDrafts';
import { SET_TYPES, type SetType } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type IconName } from '../../../components/ui';

const TYPE_ICONS: Record<SetType, IconName> = {
  normal: 'barbell-outline',
  warmUp: 'sunny-outline',
  drop: 'trending-down',
  failure: 'flame-outline',
};

interface SetMenuProps {
  title: string;
  set: DraftSet;
  canRemove: boolean;
  onChange: (getUpdated: (exercise: DraftExercise) => DraftExercise) => void;
  onClose: () => void;
}

export function SetMenu({ title, set, canRemove, onChange, onClose }: SetMenuProps): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        ...SET_TYPES.filter((type) => type !== set.initial.type).map((type) => ({
          label: t(`sets.types.${type}`),
          icon: TYPE_ICONS[type],
          onPress: () => onChange((exercise) => changeSetType(exercise, set.key, type)),
        })),
        canRemove && {
          label: t('sets.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            onChange((exercise) => ({ ...exercise, sets: removeByKey(exercise.sets, set.key) })),
        },
      ]}
    />
  );
}
