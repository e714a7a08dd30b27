import type { ErrorReason } from '@fuelmark/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Header, Notice, Screen, SkeletonRows } from '../../components/ui';
import { usePlateEstimateQuery } from '../../hooks/mealPlans/usePlateEstimate';
import { getErrorReason } from '../../i18n/messages';
import type { ScreenProps } from '../../navigation/routes';
import { PlateEstimateForm } from './PlateEstimateForm';
import { PlateImage } from './PlateImage';

const PERMANENT_REASONS: readonly ErrorReason[] = ['modelNotConfigured', 'plateWithoutFood'];

export function PlatePhotoScreen({ navigation, route }: ScreenProps<'PlatePhoto'>): ReactElement {
  const { t } = useTranslation('mealPlans', { keyPrefix: 'plate' });
  const { photo, ...mealTarget } = route.params;
  const { data: items, error, refetch } = usePlateEstimateQuery(photo);
  const enterManually = (): void => navigation.replace('QuickAdd', route.params);

  if (items)
    return (
      <PlateEstimateForm
        items={items}
        photo={photo}
        mealTarget={mealTarget}
        onEnterManually={enterManually}
      />
    );
  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          variant={error ? 'primary' : 'secondary'}
          label={t('enterManually')}
          onPress={enterManually}
        />
      }
    >
      <PlateImage photo={photo} />
      {error ? (
        <>
          <ErrorNotice
            error={error}
            onRetry={PERMANENT_REASONS.includes(getErrorReason(error)) ? undefined : refetch}
          />
          <Notice icon="image-outline" message={t('photoKept')} />
        </>
      ) : (
        <>
          <Notice icon="sparkles" color="accentText" message={t('analyzing')} />
          <SkeletonRows count={3} />
        </>
      )}
    </Screen>
  );
}
