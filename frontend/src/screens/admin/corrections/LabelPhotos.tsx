import { shareLabelPhotosContract } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Notice, QueryView, Section, SkeletonCards } from '../../../components/ui';
import { useCallableQuery } from '../../../hooks/data/useCallable';
import { PhotoThumbnail } from '../PhotoThumbnail';

export function LabelPhotos({ correctionId }: { correctionId: string }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'corrections' });
  const photosQuery = useCallableQuery(shareLabelPhotosContract, { correctionId });
  return (
    <Section title={t('photos')}>
      <QueryView query={photosQuery} skeleton={<SkeletonCards heights={[154]} />}>
        {({ creatorPhotoKey, reporterPhotoKey }) =>
          creatorPhotoKey || reporterPhotoKey ? (
            <Columns>
              {creatorPhotoKey && (
                <PhotoThumbnail mediaKey={creatorPhotoKey} title={t('creatorPhoto')} />
              )}
              {reporterPhotoKey && (
                <PhotoThumbnail mediaKey={reporterPhotoKey} title={t('reporterPhoto')} />
              )}
            </Columns>
          ) : (
            <Notice icon="image-outline" color="secondaryText" message={t('noPhotos')} />
          )
        }
      </QueryView>
    </Section>
  );
}
