import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Button, Icon, Row, Stack, Touchable } from '../../components/ui';
import { colors, getTint, radii, spacing } from '../../constants/theme';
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
    <Row isWrapping justify="center">
      {photo && (
        <Touchable
          label={t('confirm.photo')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={isExpanded ? styles.expanded : styles.thumbnail}
        >
          <Image
            source={photo.uri}
            contentFit={isExpanded ? 'contain' : 'cover'}
            style={styles.photo}
          />
          <Stack style={styles.zoomMark}>
            <Icon name={isExpanded ? 'contract' : 'expand'} size={16} />
          </Stack>
        </Touchable>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="camera-outline"
        label={t(photo ? 'confirm.retake' : 'labelPhoto.photograph')}
        isLoading={isReading}
        onPress={() => setIsChoosingSource(true)}
      />
      {isChoosingSource && (
        <PhotoSourceSheet
          title={t('confirm.photo')}
          onSelect={onPickPhoto}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, height: 92 },
  expanded: { width: '100%', height: 380 },
  zoomMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: getTint('black', 0.6),
  },
  photo: { flex: 1, borderRadius: radii.card, backgroundColor: colors.card },
});
