import {
  buildShoppingList,
  formatAmount,
  type MealPlan,
  type PlannedIngredient,
} from '@fuelmark/domain/mealPlans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import {
  Button,
  Header,
  Icon,
  ListCard,
  QueryScreen,
  Screen,
  Section,
  Text,
  Touchable,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useAccountState, useAccountStore } from '../../hooks/app/useAccountStore';
import { useLatestMealPlanQuery } from '../../hooks/mealPlans/useMealPlan';
import { getShoppingListStore } from '../../store/shoppingList';
import { showErrorToast } from '../../store/toast';

export function ShoppingListScreen(): ReactElement {
  const { t } = useTranslation('mealPlans');
  const planQuery = useLatestMealPlanQuery();
  return (
    <QueryScreen title={t('shoppingList.title')} query={planQuery}>
      {(plan) => <ShoppingList plan={plan} />}
    </QueryScreen>
  );
}

function ShoppingList({ plan }: { plan: MealPlan }): ReactElement {
  const { t } = useTranslation('mealPlans');
  const sections = buildShoppingList(plan.days);

  function shareList(): void {
    const paragraphs = sections.map(({ aisle, items }) =>
      [t(`aisles.${aisle}`), ...items.map((item) => `- ${item.name}: ${formatAmount(item)}`)].join(
        '\n',
      ),
    );
    Share.share({
      message: [t('shoppingList.summary', { count: plan.days.length }), ...paragraphs].join('\n\n'),
    }).catch(showErrorToast);
  }

  return (
    <Screen
      header={<Header title={t('shoppingList.title')} />}
      footer={<Button icon="share-outline" label={t('shoppingList.share')} onPress={shareList} />}
    >
      <Text color="secondaryText">{t('shoppingList.summary', { count: plan.days.length })}</Text>
      {sections.map(({ aisle, items }) => (
        <Section key={aisle} title={t(`aisles.${aisle}`)}>
          <ListCard>
            {items.map((item) => (
              <ShoppingItem key={item.id} planId={plan.id} item={item} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

function ShoppingItem({ planId, item }: { planId: string; item: PlannedIngredient }): ReactElement {
  const store = useAccountStore(getShoppingListStore);
  const isChecked = useAccountState(
    getShoppingListStore,
    (state) => state.planId === planId && state.checkedIds.includes(item.id),
  );

  function toggleItem(): void {
    store.setState((state) => {
      const otherIds =
        state.planId === planId ? state.checkedIds.filter((id) => id !== item.id) : [];
      return { planId, checkedIds: isChecked ? otherIds : [...otherIds, item.id] };
    });
  }

  return (
    <Touchable
      role="checkbox"
      label={`${item.name}, ${formatAmount(item)}`}
      aria-checked={isChecked}
      haptic="selection"
      onPress={toggleItem}
      style={styles.item}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? 'success' : 'secondaryText'}
        size={24}
      />
      <Text variant="row" color={isChecked ? 'secondaryText' : 'text'} isFlexible>
        {item.name}
      </Text>
      <Text color="secondaryText">{formatAmount(item)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
