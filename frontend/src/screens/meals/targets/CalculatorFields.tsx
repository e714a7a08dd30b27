import { parseDecimal } from '@fuelmark/domain/numbers';
import {
  ACTIVITY_LEVELS,
  type BodyProfile,
  type CalculatorForm,
  isDeficitAllowed,
  SEXES,
  WEIGHT_GOALS,
} from '@fuelmark/domain/targets';
import { LOAD_UNITS } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, FormTextField, Section, SegmentedControl, Text } from '../../../components/ui';

interface CalculatorFieldsProps {
  control: Control<CalculatorForm, unknown, BodyProfile>;
  isMinor: boolean;
}

export function CalculatorFields({ control, isMinor }: CalculatorFieldsProps): ReactElement {
  const { t } = useTranslation('meals', { keyPrefix: 'calculator' });
  const { field: weightUnit } = useController({ control, name: 'weightUnit' });
  const { field: sex } = useController({ control, name: 'sex' });
  const { field: activity } = useController({ control, name: 'activity' });
  const { field: goal } = useController({ control, name: 'goal' });
  const canHaveDeficit = isDeficitAllowed(
    parseDecimal(useWatch({ control, name: 'age' })),
    isMinor,
  );
  const goals = WEIGHT_GOALS.filter((option) => canHaveDeficit || option !== 'lose');
  const numberProps = { control, keyboardType: 'decimal-pad' } as const;
  return (
    <>
      <SegmentedControl
        options={LOAD_UNITS}
        getLabel={(unit) => t(`units.${unit}`)}
        value={weightUnit.value}
        onChange={weightUnit.onChange}
      />
      <Columns>
        <FormTextField {...numberProps} name="age" label={t('age')} />
        <FormTextField
          {...numberProps}
          name="weight"
          label={t('weight')}
          unit={t(`unitSymbols.${weightUnit.value}`)}
        />
      </Columns>
      {weightUnit.value === 'kg' ? (
        <FormTextField
          {...numberProps}
          name="centimeters"
          label={t('height')}
          unit={t('unitSymbols.cm')}
        />
      ) : (
        <Columns>
          <FormTextField
            {...numberProps}
            name="feet"
            label={t('height')}
            unit={t('unitSymbols.ft')}
          />
          <FormTextField
            {...numberProps}
            name="inches"
            label={t('inches')}
            unit={t('unitSymbols.in')}
          />
        </Columns>
      )}
      <Section title={t('sex')}>
        <SegmentedControl
          options={SEXES}
          getLabel={(option) => t(`sexes.${option}`)}
          value={sex.value}
          onChange={sex.onChange}
        />
      </Section>
      <Section title={t('activity')}>
        <SegmentedControl
          options={ACTIVITY_LEVELS}
          getLabel={(option) => t(`activityLevels.${option}`)}
          value={activity.value}
          onChange={activity.onChange}
        />
      </Section>
      <Section title={t('goal')}>
        <SegmentedControl
          options={goals}
          getLabel={(option) => t(`goals.${option}`)}
          value={goals.includes(goal.value) ? goal.value : 'maintain'}
          onChange={goal.onChange}
        />
        {!canHaveDeficit && <Text variant="caption">{t('noDeficit')}</Text>}
      </Section>
    </>
  );
}
