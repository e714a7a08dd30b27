import { getAge } from '@fuelmark/domain/accounts';
import { UNKNOWN_MACROS } from '@fuelmark/domain/nutrition';
import { type BodyProfile, calculateTargets, calculatorFormSchema } from '@fuelmark/domain/targets';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MacroStrip } from '../../../components/MacroStrip';
import { Button, Card, Header, Screen, Text } from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useUser } from '../../../hooks/accounts/useUser';
import { useNow } from '../../../hooks/app/useClock';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useIsMinor, useSaveTargets } from '../../../hooks/meals/useTargets';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import type { ScreenProps } from '../../../navigation/routes';
import { CalculatorFields } from './CalculatorFields';

export function TargetCalculatorScreen({
  navigation,
}: ScreenProps<'TargetCalculator'>): ReactElement {
  const { t } = useTranslation('meals');
  const age = getAge(useUser().birthYear, useNow());
  const isMinor = useIsMinor();
  const weightUnit = useWeightUnit();
  const saveTargets = useSaveTargets();
  const { control, formState, handleSubmit } = useZodForm(calculatorFormSchema, {
    weightUnit,
    age: String(age ?? ''),
    weight: '',
    centimeters: '',
    feet: '',
    inches: '',
    sex: 'unspecified',
    activity: 'light',
    goal: 'maintain',
  });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);
  const typedProfile = calculatorFormSchema.safeParse(useWatch({ control })).data;

  async function submitProfile(profile: BodyProfile): Promise<void> {
    if (!(await saveTargets(calculateTargets(profile, isMinor)))) return;
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('calculator.title')} />}
      footer={
        <Button
          label={t('calculator.submit')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(submitProfile)}
        />
      }
    >
      <CalculatorFields control={control} isMinor={isMinor} />
      <Card>
        <MacroStrip
          macros={typedProfile ? calculateTargets(typedProfile, isMinor) : UNKNOWN_MACROS}
        />
      </Card>
      <Text variant="caption">{t('calculator.hint')}</Text>
      {discardSheet}
    </Screen>
  );
}
