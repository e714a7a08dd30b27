import type { NutritionFacts } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PhotoSource, usePickPhotoMutation } from '../../hooks/media/usePhotos';
import { useReadLabelMutation } from '../../hooks/scan/useLabelSubmission';
import { Button, ErrorNotice, IconButton, Notice, Row, Stack } from '../ui';

/** Reads nutrition facts from a photo of the panel. */
export function NutritionPanelReader({
  onRead,
}: {
  onRead: (facts: NutritionFacts) => void;
}): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const pickPhoto = usePickPhotoMutation('document');
  const readLabel = useReadLabelMutation('nutrition');

  function readPanel(source: PhotoSource): void {
    pickPhoto.mutate(source, {
      onSuccess: (photo) =>
        photo &&
        readLabel.mutate(photo, {
          onSuccess: ({ nutritionFacts }) => nutritionFacts && onRead(nutritionFacts),
        }),
    });
  }

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Stack isFlexible>
          <Button
            variant="secondary"
            size="small"
            icon="camera"
            label={t('nutrition.photograph')}
            isLoading={readLabel.isPending}
            onPress={() => readPanel('camera')}
          />
        </Stack>
        <IconButton
          icon="images"
          variant="raised"
          label={t('common:photo.choose')}
          isDisabled={readLabel.isPending}
          onPress={() => readPanel('library')}
        />
      </Row>
      <ErrorNotice error={readLabel.error} />
      {readLabel.data && (
        <Notice
          message={t(
            readLabel.data.nutritionFacts ? 'nutrition.checkValues' : 'nutrition.nothingRead',
          )}
        />
      )}
    </Stack>
  );
}
