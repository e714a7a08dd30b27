import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  Header,
  QueryView,
  Screen,
  SkeletonCards,
} from '../../components/ui';
import { useLatestMealPlanQuery } from '../../hooks/mealPlans/useMealPlan';
import { useProGate } from '../../hooks/pro/useProGate';
import type { ScreenProps } from '../../navigation/routes';
import { PlanDays } from './PlanDays';

export function MealPlanScreen({ navigation }: ScreenProps<'MealPlan'>): ReactElement {
  const { t } = useTranslation('mealPlans');
  const planQuery = useLatestMealPlanQuery();
  const { hasPro, runWithPro } = useProGate();
  const plan = planQuery.data;
  const openNewPlan = (): void => runWithPro(() => navigation.navigate('NewMealPlan'));

  // A plan stays readable after Pro has ended, so the upgrade is offered only without one.
  const shouldOfferUpgrade = plan === null && !hasPro;
  const offerUpgrade = useEffectEvent(openNewPlan);
  useEffect(() => {
    if (shouldOfferUpgrade) offerUpgrade();
  }, [shouldOfferUpgrade]);

  const footer = plan ? (
    <ButtonRow>
      <Button variant="secondary" icon="refresh" label={t('newPlan')} onPress={openNewPlan} />
      <Button
        icon="cart-outline"
        label={t('shoppingList.title')}
        onPress={() => navigation.navigate('ShoppingList')}
      />
    </ButtonRow>
  ) : (
    <Button icon="sparkles" label={t('empty.action')} onPress={openNewPlan} />
  );
  return (
    <Screen header={<Header title={t('title')} />} footer={plan !== undefined && footer}>
      <QueryView query={planQuery} skeleton={<SkeletonCards heights={[46, 112, 88, 88, 88]} />}>
        {() =>
          plan ? (
            <PlanDays key={plan.id} plan={plan} />
          ) : (
            <EmptyState icon="restaurant" title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
