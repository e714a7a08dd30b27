import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../hooks/data/loadable';
import { EmptyState, Header, QueryView, Screen, SkeletonCards } from './ui';

interface QueryScreenProps<Data> {
  title: string;
  query: Loadable<Data | null>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/** A screen for the loading, offline, error and not-found states of `query`, until it has data. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const { t } = useTranslation('errors');
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[72, 180, 120]} />}>
        {() => <EmptyState icon="help-circle" title={t('notFound')} />}
      </QueryView>
    </Screen>
  );
}
