import { RESTRICTIONS } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import { MAX_PLAN_DAYS, MEAL_PREFERENCES, mealPlanRequestSchema } from '@fuelmark/domain/mealPlans';
import type { Targets } from '@fuelmark/domain/targets';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MacroStrip } from '../../components/MacroStrip';
import {
  Button,
  ChipGroup,
  ErrorNotice,
  FormTextField,
  Header,
  Icon,
  Notice,
  OfflineNotice,
  QueryView,
  Row,
  Screen,
  Section,
  SegmentedControl,
  SkeletonCards,
  Text,
  TouchableCard,
} from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useUser } from '../../hooks/accounts/useUser';
import { useToday } from '../../hooks/app/useClock';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useZodForm } from '../../hooks/app/useZodForm';
import {
  useGenerateMealPlanMutation,
  useLatestMealPlanQuery,
} from '../../hooks/mealPlans/useMealPlan';
import { useTargetsQuery } from '../../hooks/meals/useTargets';
import { getErrorMessage } from '../../i18n/messages';
import type { ScreenProps } from '../../navigation/routes';

const DAY_COUNTS = Array.from({ length: MAX_PLAN_DAYS }, (_, index) => index + 1);
const formSchema = mealPlanRequestSchema.omit({ targets: true });

export function NewMealPlanScreen({ navigation }: ScreenProps<'NewMealPlan'>): ReactElement {
  const { t } = useTranslation(['mealPlans', 'common']);
  const isOnline = useIsOnline();
  const targetsQuery = useTargetsQuery(useToday());
  const generation = useGenerateMealPlanMutation();
  const lastRequest = useLatestMealPlanQuery().data?.request;
  const { control, formState, handleSubmit } = useZodForm(formSchema, {
    dayCount: lastRequest?.dayCount ?? 5,
    preferences: lastRequest?.preferences ?? [],
    dislikes: lastRequest?.dislikes ?? '',
    restrictions: [...new Set([...useUser().restrictions, ...(lastRequest?.restrictions ?? [])])],
  });
  const { field: dayCount } = useController({ control, name: 'dayCount' });
  const { field: restrictions } = useController({ control, name: 'restrictions' });
  const { field: preferences } = useController({ control, name: 'preferences' });
  const { discardSheet, allowExit } = useDiscardGuard(Boolean(formState.dirtyFields.dislikes));
  const targets = targetsQuery.data;

  function showPlan(): void {
    allowExit();
    navigation.goBack();
  }

  async function submitForm(targetChanges: Partial<Targets> = {}): Promise<void> {
    if (!targets) return;
    await handleSubmit((values) =>
      generation.mutate(
        { ...values, targets: { ...targets, ...targetChanges } },
        { onSuccess: showPlan },
      ),
    )();
  }

  return (
    <Screen
      header={<Header title={t('newPlan')} />}
      footer={
        <>
          {isOnline ? (
            <PlanningError
              error={generation.error}
              onUseProtein={(protein) => submitForm({ protein })}
            />
          ) : (
            <OfflineNotice />
          )}
          <Button
            icon="sparkles"
            label={t('form.submit')}
            isLoading={generation.isPending}
            isDisabled={!isOnline || !targets}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <QueryView query={targetsQuery} skeleton={<SkeletonCards heights={[108]} />}>
        {(macros) => (
          <TouchableCard
            label={t('form.editTargets')}
            isDisabled={generation.isPending}
            onPress={() => navigation.navigate('Targets')}
          >
            <Row>
              <Text variant="label" isFlexible>
                {t('form.targets')}
              </Text>
              <Icon name="create-outline" color="accentText" />
            </Row>
            <MacroStrip macros={macros} />
          </TouchableCard>
        )}
      </QueryView>
      <Section title={t('form.days')}>
        <SegmentedControl
          options={DAY_COUNTS}
          getLabel={String}
          value={dayCount.value}
          onChange={dayCount.onChange}
        />
      </Section>
      <Section title={t('form.restrictions')}>
        <ChipGroup
          options={RESTRICTIONS}
          getLabel={(option) => t(`common:restrictions.${option}`)}
          value={restrictions.value}
          onChange={restrictions.onChange}
        />
      </Section>
      <Section title={t('form.preferences')}>
        <ChipGroup
          options={MEAL_PREFERENCES}
          getLabel={(option) => t(`preferences.${option}`)}
          value={preferences.value}
          onChange={preferences.onChange}
        />
      </Section>
      <Section title={t('form.dislikes')}>
        <FormTextField
          control={control}
          name="dislikes"
          label={t('form.dislikes')}
          isLabelHidden
          placeholder={t('form.dislikesExample')}
          autoCapitalize="none"
        />
      </Section>
      {discardSheet}
    </Screen>
  );
}

/** Says why there is no plan, and offers a protein target that is possible. */
function PlanningError({
  error,
  onUseProtein,
}: {
  error: Error | null;
  onUseProtein: (grams: number) => unknown;
}): ReactElement {
  const { t } = useTranslation('mealPlans');
  const grams = error instanceof AppError ? error.parameters.suggestedProtein : undefined;
  if (typeof grams !== 'number') return <ErrorNotice error={error} />;
  return (
    <Notice
      icon="alert-circle"
      color="danger"
      message={getErrorMessage(error)}
      action={{ label: t('form.useProtein', { grams }), onPress: () => onUseProtein(grams) }}
    />
  );
}
