import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../hooks/data/loadable';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { SkeletonCards } from './Skeleton';

interface QueryScreenProps<Data> {
  title?: string;
  query: Loadable<Data | null>;
  skeleton?: ReactNode;
  /** Shown when the data is null. */
  notFound?: ReactNode;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/** A screen for the loading, offline, error and not-found states of `query`, until it has data. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <SkeletonCards heights={[72, 180, 120]} />,
  notFound,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const { t } = useTranslation('errors');
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => notFound ?? <EmptyState icon="help-circle" title={t('notFound')} />}
      </QueryView>
    </Screen>
  );
}
