import { LOAD_UNITS } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountStore } from '../../hooks/app/useAccountStore';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { getPreferencesStore } from '../../store/preferences';
import { SegmentedControl } from '../ui';

export function WeightUnitControl(): ReactElement {
  const { t } = useTranslation('workouts');
  const preferencesStore = useAccountStore(getPreferencesStore);
  return (
    <SegmentedControl
      options={LOAD_UNITS}
      getLabel={(unit) => t(`units.${unit}`)}
      value={useWeightUnit()}
      onChange={(weightUnit) => preferencesStore.setState({ weightUnit })}
    />
  );
}
