import { getCityKey, MAX_NEARBY_RADIUS_KM } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui';
import type { DirectorySearch } from '../../hooks/directory/useDirectory';
import { formatDistance } from '../../i18n/formatDistance';

interface NoResultsStateProps {
  search: DirectorySearch;
  onClearSearch: () => void;
}

export function NoResultsState({ search, onClearSearch }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'search' });
  const action = { label: t('showAll'), onPress: onClearSearch };
  if (search.center) {
    const title = t('noNearbyTitle', { distance: formatDistance(MAX_NEARBY_RADIUS_KM) });
    return (
      <EmptyState icon="navigate" title={title} message={t('noNearbyMessage')} action={action} />
    );
  }
  if (getCityKey(search.cityText) !== '') {
    const title = t('noCityTitle', { city: search.cityText.trim() });
    return <EmptyState icon="search" title={title} message={t('noCityMessage')} action={action} />;
  }
  return <EmptyState icon="compass" title={t('emptyTitle')} message={t('emptyMessage')} />;
}
