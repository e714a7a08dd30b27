import { parseDecimal } from '@fuelmark/domain/numbers';
import { getMacronutrientKcal, mapMacroKeys } from '@fuelmark/domain/nutrition';
import {
  createTargetsFormSchema,
  DEFAULT_TARGETS,
  type Targets,
  toTargetsForm,
} from '@fuelmark/domain/targets';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  LinkRow,
  ListCard,
  Notice,
  QueryScreen,
  Screen,
  SkeletonCards,
  Text,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useToday } from '../../../hooks/app/useClock';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useIsMinor, useSaveTargets, useTargetsQuery } from '../../../hooks/meals/useTargets';
import { formatNumber } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { MacroFields } from '../MacroFields';

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation('meals');
  const targetsQuery = useTargetsQuery(useToday());
  return (
    <QueryScreen
      title={t('targets.title')}
      query={targetsQuery}
      skeleton={<SkeletonCards heights={[68, 72, 72, 72]} />}
    >
      {(targets) => (
        <TargetsEditor
          // The key resets the form when the calculator saves other targets.
          key={Object.values(toTargetsForm(targets)).join()}
          initialTargets={targets}
        />
      )}
    </QueryScreen>
  );
}

function TargetsEditor({ initialTargets }: { initialTargets: Targets }): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const saveTargets = useSaveTargets();
  const { control, formState, handleSubmit, reset } = useZodForm(
    createTargetsFormSchema(useIsMinor()),
    toTargetsForm(initialTargets),
  );
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);
  const form = useWatch({ control });
  const macronutrientKcal = getMacronutrientKcal(
    mapMacroKeys((key) => parseDecimal(form[key] ?? '') ?? 0),
  );

  async function submitTargets(targets: Targets): Promise<void> {
    if (!(await saveTargets(targets))) return;
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('targets.title')} />}
      footer={
        <Button
          label={t('targets.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(submitTargets)}
        />
      }
    >
      <ListCard>
        <LinkRow
          title={t('calculator.open')}
          subtitle={t('calculator.openHint')}
          icon="calculator"
          color="accentText"
          onPress={() => navigation.navigate('TargetCalculator')}
        />
      </ListCard>
      <MacroFields control={control} />
      <Text variant="caption">
        {t('targets.macroKcal', { value: formatNumber(macronutrientKcal) })}
      </Text>
      <Notice message={t('targets.hint')} />
      <Button
        variant="link"
        label={t('targets.reset')}
        onPress={() => reset(toTargetsForm(DEFAULT_TARGETS), { keepDefaultValues: true })}
      />
      {discardSheet}
    </Screen>
  );
}
