import { createFoodSearch, type FoodSearch } from '@fuelmark/domain/foodSearch';
import {
  listRecentEntries,
  mealEntriesCollection,
  type MealEntry,
  type OwnFood,
  ownFoodsCollection,
} from '@fuelmark/domain/meals';
import type { MealSlot } from '@fuelmark/domain/nutrition';
import type { Product } from '@fuelmark/domain/products';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { fetchProduct } from '../../services/products/productQueries';
import { selectRecords } from '../../services/sync/recordRange';
import { useSession } from '../app/useSession';
import { productKeys } from '../products/useProducts';
import { useLocalRecords, useSyncedRecords } from '../sync/useSyncedRecords';
import { useLocalEntries } from './useMealEntries';

/** Fills Recent on a new device. The search covers everything that the device has. */
const FETCHED_ENTRY_COUNT = 50;
const OWN_FOODS_PAGE_SIZE = 100;

interface PersonalFoodSearch {
  foodSearch: FoodSearch;
  ownFoods: OwnFood[];
  /** The entries logged since the screen opened. */
  addedEntries: MealEntry[];
  fetchMoreOwnFoods: () => void;
}

function useCachedProducts(): Product[] {
  const queryClient = useQueryClient();
  const [products] = useState(() =>
    queryClient
      .getQueriesData<Product | null>({ queryKey: productKeys.all })
      .flatMap(([, product]) => product ?? []),
  );
  return products;
}

/** Refetches the products of `entries` into the cache, so that a correction reaches Recent. */
function useProductRefresh(entries: readonly MealEntry[]): void {
  const { firestore } = useSession();
  const productIds = new Set(entries.flatMap(({ productId }) => productId ?? []));
  useQueries({
    queries: [...productIds].map((productId) => ({
      queryKey: productKeys.getProduct(productId),
      queryFn: () => fetchProduct(firestore, productId),
    })),
  });
}

/** Never waits for the network: it searches what the device has, and grows as replies arrive. */
export function useFoodSearch(slot: MealSlot): PersonalFoodSearch {
  const [openedAt] = useState(Date.now);
  const entries = useLocalEntries();
  useSyncedRecords(mealEntriesCollection, {
    pageSize: FETCHED_ENTRY_COUNT,
    enabled: entries.length < FETCHED_ENTRY_COUNT,
  });
  const ownFoodsQuery = useSyncedRecords(ownFoodsCollection, { pageSize: OWN_FOODS_PAGE_SIZE });
  const ownFoodRecords = useLocalRecords(ownFoodsCollection.name);
  const addedEntries = entries.filter(({ loggedAt }) => loggedAt >= openedAt);
  const cachedProducts = useCachedProducts();
  useProductRefresh(addedEntries);

  const ownFoods = useMemo(
    () => selectRecords(ownFoodsCollection, ownFoodRecords.values()) as OwnFood[],
    [ownFoodRecords],
  );
  const foodSearch = useMemo(() => {
    // New entries are left out of the ranking, so that no row moves under the thumb.
    const earlierEntries = entries.filter(({ loggedAt }) => loggedAt < openedAt);
    return createFoodSearch({
      recentEntries: listRecentEntries(earlierEntries, slot),
      ownFoods,
      cachedProducts,
    });
  }, [entries, openedAt, slot, ownFoods, cachedProducts]);

  return {
    foodSearch,
    ownFoods,
    addedEntries,
    fetchMoreOwnFoods() {
      if (ownFoodsQuery.hasNextPage && !ownFoodsQuery.isFetchingNextPage)
        ownFoodsQuery.fetchNextPage();
    },
  };
}
