import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Button, Touchable } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import type { Photo, PhotoSource } from '../../hooks/media/usePhotos';

interface LabelPhotoPreviewProps {
  photo: Photo | null;
  isReading: boolean;
  onPickPhoto: (source: PhotoSource) => void;
}

/** The photo to compare the text with. A tap shows it whole. */
export function LabelPhotoPreview({
  photo,
  isReading,
  onPickPhoto,
}: LabelPhotoPreviewProps): ReactElement {
  const { t } = useTranslation('scan');
  const [isExpanded, setIsExpanded] = useState(false);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  return (
    <View>
      {photo && (
        <Touchable
          label={t('confirm.photo')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Image
            source={photo.uri}
            contentFit={isExpanded ? 'contain' : 'cover'}
            style={[styles.photo, isExpanded && styles.expanded]}
          />
        </Touchable>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="camera-outline"
        label={t(photo ? 'confirm.retake' : 'labelPhoto.photograph')}
        isLoading={isReading}
        onPress={() => setIsChoosingSource(true)}
        style={photo && styles.retakeButton}
      />
      {isChoosingSource && (
        <PhotoSourceSheet
          title={t('confirm.photo')}
          onSelect={onPickPhoto}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { height: 112, borderRadius: radii.card, backgroundColor: colors.card },
  expanded: { height: 380 },
  retakeButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.full,
  },
});
