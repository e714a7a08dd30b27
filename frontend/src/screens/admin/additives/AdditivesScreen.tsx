import { formatAdditiveCodes, matchesAdditiveSearch } from '@fuelmark/domain/moderation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FixedScreen,
  Header,
  List,
  ListRow,
  QueryView,
  SearchField,
  Toolbar,
} from '../../../components/ui';
import { useCurrentFlaggedListQuery } from '../../../hooks/admin/useScoringTools';
import { joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { RescoringStatus } from './RescoringStatus';

export function AdditivesScreen({ navigation }: ScreenProps<'AdminAdditives'>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'additives' });
  const [searchText, setSearchText] = useState('');
  const listQuery = useCurrentFlaggedListQuery();
  const additives = listQuery.data?.additives ?? [];
  const openEditor = (additiveId: string | null): void =>
    navigation.navigate('AdminAdditiveEditor', { additiveId });

  return (
    <FixedScreen
      header={<Header title={t('title')} />}
      footer={<Button icon="add" label={t('add')} onPress={() => openEditor(null)} />}
    >
      <Toolbar>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <List
        // A saved change returns to the top, where its re-scoring shows.
        key={listQuery.data?.version}
        items={additives.filter((additive) => matchesAdditiveSearch(additive, searchText))}
        header={listQuery.data && <RescoringStatus />}
        onRefresh={listQuery.refetch}
        empty={
          <QueryView query={listQuery}>
            {() => (
              <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />
            )}
          </QueryView>
        }
        renderItem={(additive) => (
          <ListRow
            title={additive.name}
            subtitle={joinDetails(
              formatAdditiveCodes(additive),
              t('aliasCount', { count: additive.aliases.length }),
              t('sourceCount', { count: additive.sources.length }),
            )}
            hasChevron
            onPress={() => openEditor(additive.id)}
          />
        )}
      />
    </FixedScreen>
  );
}
