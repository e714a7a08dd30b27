import type { FoodFilter, FoodResult, FoodSearch } from '@fuelmark/domain/foodSearch';
import { getFoodKey, type MealEntry } from '@fuelmark/domain/meals';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  List,
  OfflineNotice,
  SkeletonRows,
  Text,
} from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useIsOnline } from '../../../hooks/app/useIsOnline';
import { useProductSearch } from '../../../hooks/products/useProducts';
import { useAppNavigation } from '../../../navigation/routes';
import { FoodRow } from './FoodRow';

const EMPTY_ICONS = {
  recent: 'time-outline',
  own: 'bookmark-outline',
  products: 'barcode-outline',
} as const;

interface FoodListProps {
  foodSearch: FoodSearch;
  query: string;
  filter: FoodFilter;
  addedEntries: readonly MealEntry[];
  onOpen: (result: FoodResult) => void;
  onAdd: (result: FoodResult) => void;
  onEndReached: () => void;
}

export function FoodList({
  foodSearch,
  query,
  filter,
  addedEntries,
  onOpen,
  onAdd,
  onEndReached,
}: FoodListProps): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<FoodResult>>(null);
  const productQuery = filter === 'all' || filter === 'products' ? query : '';
  const { data: products, error, refetch, isSearching } = useProductSearch(productQuery);
  const results = useMemo(
    () => foodSearch.searchFoods(query, filter, products ?? []),
    [foodSearch, query, filter, products],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const createButton = (
    <Button
      variant="secondary"
      size="small"
      icon="add"
      label={t('ownFood.create')}
      onPress={() => navigation.navigate('OwnFood', { name: query.trim() })}
    />
  );
  const isCreateButtonFirst = filter === 'own' && results.length > 0;
  return (
    <List
      ref={listRef}
      items={results}
      renderItem={(result) => (
        <FoodRow
          result={result}
          today={today}
          addedCount={addedEntries.filter((entry) => getFoodKey(entry) === result.id).length}
          onOpen={onOpen}
          onAdd={onAdd}
        />
      )}
      header={isCreateButtonFirst && createButton}
      empty={
        isSearching ? <SkeletonRows count={3} /> : <NoFoods query={query.trim()} filter={filter} />
      }
      footer={
        <>
          {isOnline ? (
            <ErrorNotice error={error} onRetry={refetch} />
          ) : (
            <OfflineNotice message={t('search.offline')} />
          )}
          {!isCreateButtonFirst && createButton}
          {filter === 'all' && (
            <Text variant="caption" align="center">
              {t('search.credit')}
            </Text>
          )}
        </>
      }
      onEndReached={onEndReached}
    />
  );
}

function NoFoods({ query, filter }: Pick<FoodListProps, 'query' | 'filter'>): ReactElement {
  const { t } = useTranslation('meals');
  return query === '' && filter !== 'all' ? (
    <EmptyState
      icon={EMPTY_ICONS[filter]}
      title={t(`search.empty.${filter}.title`)}
      message={t(`search.empty.${filter}.message`)}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('search.noMatchTitle', { query })}
      message={t('search.noMatchMessage')}
    />
  );
}
