import {
  EQUIPMENT_FILTERS,
  EXERCISE_GROUPS,
  type ExerciseFilter,
} from '@fuelmark/domain/exerciseSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEquipment } from '../../i18n/formatWorkout';
import { ChipBar, SearchField, Stack, Toolbar } from '../ui';

interface ExerciseFilterBarProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilterBar({ filter, onChange }: ExerciseFilterBarProps): ReactElement {
  const { t } = useTranslation('workouts');
  // While the user types, unused chips would leave no room for results above the keyboard.
  const areChipsVisible =
    filter.query === '' || filter.group !== 'all' || filter.equipment !== 'any';

  function getEquipmentLabel(option: ExerciseFilter['equipment']): string {
    if (option === 'any') return t('picker.anyEquipment');
    return formatEquipment(option === 'none' ? [] : [option]);
  }

  return (
    <Toolbar>
      <SearchField
        label={t('picker.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      {areChipsVisible && (
        <Stack gap="xxs">
          <ChipBar
            options={EXERCISE_GROUPS}
            getLabel={(group) => t(`picker.groups.${group}`)}
            value={filter.group}
            onChange={(group) => onChange({ ...filter, group })}
          />
          <ChipBar
            options={EQUIPMENT_FILTERS}
            getLabel={getEquipmentLabel}
            value={filter.equipment}
            onChange={(equipment) => onChange({ ...filter, equipment })}
          />
        </Stack>
      )}
    </Toolbar>
  );
}
