import { PROFILE_TYPES } from '@fuelmark/domain/directory';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  FixedScreen,
  Header,
  IconButton,
  PagedList,
  Row,
  SearchField,
  SegmentedControl,
  SkeletonCards,
  Stack,
  Text,
  Toolbar,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/app/useDebouncedValue';
import {
  type ProfileTypeFilter,
  useDirectorySearch,
  useLocationMutation,
} from '../../hooks/directory/useDirectory';
import type { ScreenProps } from '../../navigation/routes';
import { LocationErrorNotice } from './LocationErrorNotice';
import { NoResultsState } from './NoResultsState';
import { ProfileCard } from './ProfileCard';

const TYPE_FILTERS = ['all', ...PROFILE_TYPES] as const;

export function DirectoryScreen({ navigation }: ScreenProps<'Directory'>): ReactElement {
  const { t } = useTranslation('directory');
  const [cityText, setCityText] = useState('');
  const [typeFilter, setTypeFilter] = useState<ProfileTypeFilter>('all');
  const location = useLocationMutation();
  const center = location.data ?? null;
  const search = { cityText: useDebouncedValue(cityText), center, typeFilter };
  const results = useDirectorySearch(search);

  function searchCity(text: string): void {
    location.reset();
    setCityText(text);
  }

  function searchNearby(): void {
    Keyboard.dismiss();
    location.mutate(undefined, { onSuccess: () => setCityText('') });
  }

  return (
    <FixedScreen
      header={
        <Header
          title={t('search.title')}
          trailing={
            <IconButton
              icon="mail-outline"
              label={t('requests.title')}
              onPress={() => navigation.navigate('ContactRequests')}
            />
          }
        />
      }
    >
      <Toolbar>
        <Row gap="sm" align="stretch" isWrapping>
          <Stack isFlexible style={styles.cityField}>
            <SearchField
              label={t('search.city')}
              autoCapitalize="words"
              value={cityText}
              onChangeText={searchCity}
            />
          </Stack>
          <Button
            variant={center ? 'primary' : 'secondary'}
            size="small"
            icon="navigate"
            label={t('search.nearby')}
            accessibilityLabel={t(center ? 'search.stopNearby' : 'search.nearby')}
            isLoading={location.isPending}
            onPress={center ? location.reset : searchNearby}
          />
        </Row>
        <LocationErrorNotice error={location.error} />
      </Toolbar>
      <PagedList
        // A new search starts at the top.
        key={center ? 'nearby' : `city:${search.cityText}`}
        layout="cards"
        query={results}
        header={
          <>
            <SegmentedControl
              options={TYPE_FILTERS}
              getLabel={(option) => t(`search.filters.${option}`)}
              value={typeFilter}
              onChange={setTypeFilter}
            />
            {center && <Text variant="caption">{t('search.nearbyCaption')}</Text>}
          </>
        }
        skeleton={<SkeletonCards heights={[176, 176, 176]} />}
        empty={<NoResultsState search={search} onClearSearch={() => searchCity('')} />}
        renderItem={(profile) => (
          <ProfileCard
            profile={profile}
            onPress={() => navigation.navigate('DirectoryProfile', { userId: profile.id })}
          />
        )}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ cityField: { minWidth: '55%' } });
