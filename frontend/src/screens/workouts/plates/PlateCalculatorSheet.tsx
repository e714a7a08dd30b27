import { SET_TEXT_SCHEMAS } from '@fuelmark/domain/workoutDrafts';
import {
  BAR_WEIGHTS,
  type BarbellSetup,
  calculatePlates,
  PLATE_WEIGHTS,
} from '@fuelmark/domain/workoutProgress';
import type { LoadUnit } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  Inset,
  Section,
  SegmentedControl,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../../components/ui';
import { useAccountState, useAccountStore } from '../../../hooks/app/useAccountStore';
import { formatNumber } from '../../../i18n/format';
import { formatLoad } from '../../../i18n/formatWorkout';
import { getValidationMessage } from '../../../i18n/messages';
import { getPreferencesStore } from '../../../store/preferences';
import { BarbellDrawing } from './BarbellDrawing';

interface PlateCalculatorProps {
  unit: LoadUnit;
  initialText?: string;
}

export function PlateCalculatorSheet({
  onClose,
  ...props
}: PlateCalculatorProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <Sheet title={t('plates.title')} onClose={onClose}>
      <PlateCalculator {...props} />
    </Sheet>
  );
}

/** "2 × 20 + 5". */
function formatPlates(plates: readonly number[]): string {
  return [...new Set(plates)]
    .map((weight) => {
      const count = plates.filter((plate) => plate === weight).length;
      return `${count > 1 ? `${count} × ` : ''}${formatNumber(weight, 2)}`;
    })
    .join(' + ');
}

function PlateCalculator({ unit, initialText = '' }: PlateCalculatorProps): ReactElement {
  const { t } = useTranslation('workouts');
  const preferencesStore = useAccountStore(getPreferencesStore);
  const setup = useAccountState(getPreferencesStore, ({ barbellSetups }) => barbellSetups[unit]);
  const [text, setText] = useState(initialText);
  const { data: targetWeight, error } = SET_TEXT_SCHEMAS.load.safeParse(text);
  const { platesPerSide, totalWeight } = calculatePlates(targetWeight ?? 0, setup);
  const isExact = !targetWeight || targetWeight === totalWeight;
  const formatWeight = (value: number): string => formatLoad({ value, unit }, unit);

  function changeSetup(changes: Partial<BarbellSetup>): void {
    preferencesStore.setState(({ barbellSetups }) => ({
      barbellSetups: { ...barbellSetups, [unit]: { ...setup, ...changes } },
    }));
  }

  return (
    <>
      <TextField
        label={t('plates.target')}
        unit={t(`units.${unit}`)}
        keyboardType="decimal-pad"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        error={getValidationMessage(error?.issues[0]?.message)}
      />
      <Inset accessible aria-live="polite">
        <BarbellDrawing plates={platesPerSide} unit={unit} />
        <Stack gap="none" align="center">
          <Text variant="figure" align="center">
            {formatPlates(platesPerSide) || t('plates.barOnly')}
          </Text>
          {platesPerSide.length > 0 && (
            <Text variant="caption">{t('plates.perSide', { unit: t(`units.${unit}`) })}</Text>
          )}
          {!isExact && (
            <Text variant="caption" color="warning" align="center">
              {t('plates.closest', { weight: formatWeight(totalWeight) })}
            </Text>
          )}
        </Stack>
      </Inset>
      <Section title={t('plates.bar')}>
        <SegmentedControl<number>
          options={BAR_WEIGHTS[unit]}
          getLabel={formatWeight}
          value={setup.barWeight}
          onChange={(barWeight) => changeSetup({ barWeight })}
        />
      </Section>
      <Section title={t('plates.available')}>
        <ChipGroup
          options={PLATE_WEIGHTS[unit].map(String)}
          getLabel={(weight) => formatNumber(Number(weight), 2)}
          value={setup.plateWeights.map(String)}
          onChange={(weights) => changeSetup({ plateWeights: weights.map(Number) })}
        />
      </Section>
    </>
  );
}
