import {
  FOOD_FILTERS,
  type FoodFilter,
  type FoodResult,
  shouldAskForNutrition,
} from '@fuelmark/domain/foodSearch';
import { searchGenericFoods } from '@fuelmark/domain/genericFoods';
import { convertOwnFood, getDefaultSlot } from '@fuelmark/domain/meals';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, FixedScreen, Toolbar } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useFoodSearch } from '../../../hooks/meals/useFoodSearch';
import { useLogMeal } from '../../../hooks/meals/useLogMeal';
import type { ScreenProps } from '../../../navigation/routes';
import { AddFoodSheet } from './AddFoodSheet';
import { AddProductSheet } from './AddProductSheet';
import { DoneButton } from './DoneButton';
import { FoodInputs } from './FoodInputs';
import { FoodList } from './FoodList';
import { LogMealHeader } from './LogMealHeader';

export function LogMealScreen({
  navigation,
  route: { params },
}: ScreenProps<'LogMeal'>): ReactElement {
  const { t } = useTranslation('meals');
  const today = useToday();
  const [defaultSlot] = useState(() => getDefaultSlot(Date.now()));
  const target = { date: params.date ?? today, slot: params.slot ?? defaultSlot };
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [filter, setFilter] = useState<FoodFilter>('all');
  const [selectedResult, setSelectedResult] = useState<FoodResult | null>(null);
  const { foodSearch, ownFoods, addedEntries, fetchMoreOwnFoods } = useFoodSearch(target.slot);
  const logMeal = useLogMeal();

  // Builds the generic index between the opening animation and the first keystroke.
  useEffect(
    () => navigation.addListener('transitionEnd', () => searchGenericFoods('', 0)),
    [navigation],
  );

  const savedFood = ownFoods.find(({ id }) => id === params.ownFoodId);
  const openResult = savedFood ? foodSearch.getResult(convertOwnFood(savedFood)) : selectedResult;

  function addResult(result: FoodResult): void {
    if (shouldAskForNutrition(result)) setSelectedResult(result);
    else void logMeal([result.portion], target);
  }

  function closeSheet(): void {
    setSelectedResult(null);
    navigation.setParams({ productId: undefined, ownFoodId: undefined });
  }

  function closeScreen(): void {
    closeSheet();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FixedScreen
      header={
        <LogMealHeader target={target} onChangeSlot={(slot) => navigation.setParams({ slot })} />
      }
      footer={
        addedEntries.length > 0 && <DoneButton addedEntries={addedEntries} onPress={closeScreen} />
      }
    >
      <Toolbar>
        <FoodInputs
          target={target}
          query={query}
          autoFocus={!params.productId}
          onChangeQuery={setQuery}
        />
        <ChipBar
          options={FOOD_FILTERS}
          getLabel={(option) => t(`search.filters.${option}`)}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <FoodList
        foodSearch={foodSearch}
        query={deferredQuery}
        filter={filter}
        addedEntries={addedEntries}
        onOpen={setSelectedResult}
        onAdd={addResult}
        onEndReached={fetchMoreOwnFoods}
      />
      {openResult && (
        <AddFoodSheet
          result={openResult}
          target={target}
          ownFood={ownFoods.find(({ id }) => id === openResult.portion.ownFoodId)}
          onAdded={closeSheet}
          onClose={closeSheet}
        />
      )}
      {params.productId !== undefined && (
        <AddProductSheet
          key={params.productId}
          productId={params.productId}
          foodSearch={foodSearch}
          target={target}
          onAdded={closeScreen}
          onClose={closeSheet}
        />
      )}
    </FixedScreen>
  );
}
