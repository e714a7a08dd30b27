import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '@fuelmark/domain/workoutDrafts';
import { RadioChips } from '../ui';

const PRESET_SECONDS = [0, 15, 30, 45, 60, 90, 120, 150, 180, 240, 300];

interface RestOptionsProps {
  restSeconds: number;
  onChange: (restSeconds: number) => void;
}

export function RestOptions({ restSeconds, onChange }: RestOptionsProps): ReactElement {
  const { t } = useTranslation('workouts');
  const options = [...new Set([...PRESET_SECONDS, restSeconds])].sort(
    (first, second) => first - second,
  );
  return (
    <RadioChips
      options={options}
      getLabel={(seconds) => (seconds === 0 ? t('rest.off') : formatClock(seconds))}
      value={restSeconds}
      onChange={onChange}
    />
  );
}
