import type { PhotoKind } from '@fuelmark/domain/media';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { type Photo, type PhotoValue, usePickPhotoMutation } from '../../hooks/media/usePhotos';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import { StoredPhoto } from '../StoredPhoto';
import { FieldError, IconButton, IconTile, ListCard, ListRow, Stack } from '../ui';

interface PhotoFieldProps {
  /** The action while there is no photo, such as "Add a photo". */
  label: string;
  hint?: string;
  kind: PhotoKind;
  value: PhotoValue;
  onChange: (photo: Photo | null) => void;
  error?: string;
}

export function PhotoField({
  label,
  hint,
  kind,
  value,
  onChange,
  error,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const pickPhoto = usePickPhotoMutation(kind);
  const contentFit = kind === 'document' ? 'contain' : 'cover';
  return (
    <Stack gap="sm">
      {value ? (
        <View>
          {typeof value === 'string' ? (
            <StoredPhoto
              mediaKey={value}
              label={t('photo.attached')}
              contentFit={contentFit}
              style={styles.photo}
            />
          ) : (
            <Image
              source={value.uri}
              accessible
              accessibilityLabel={t('photo.attached')}
              contentFit={contentFit}
              style={styles.photo}
            />
          )}
          <IconButton
            icon="close"
            variant="overlay"
            label={t('photo.remove')}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        </View>
      ) : (
        <ListCard>
          <ListRow
            title={label}
            subtitle={hint}
            leading={<IconTile icon="camera" color="info" />}
            hasChevron
            onPress={() => setIsChoosingSource(true)}
          />
        </ListCard>
      )}
      {error ? <FieldError message={error} /> : null}
      {isChoosingSource && (
        <PhotoSourceSheet
          title={label}
          onSelect={(source) =>
            pickPhoto.mutate(source, { onSuccess: (photo) => photo && onChange(photo) })
          }
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { height: 200, borderRadius: radii.card, backgroundColor: colors.card },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
