import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, SkeletonCards } from '../../components/ui';
import type { Loadable } from '../../hooks/data/loadable';

interface WorkoutQueryViewProps<Item> {
  query: Loadable<Item | null>;
  children: (item: Item) => ReactNode;
}

/** A QueryView for a log or a saved workout, which can have been deleted. */
export function WorkoutQueryView<Item>({
  query,
  children,
}: WorkoutQueryViewProps<Item>): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <QueryView query={query} skeleton={<SkeletonCards heights={[56, 96, 180, 180]} />}>
      {(item) =>
        item ? (
          children(item)
        ) : (
          <EmptyState icon="trash-outline" color="silver" title={t('log.missing')} />
        )
      }
    </QueryView>
  );
}
