import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, durations, radii } from '../constants/theme';
import { usePhotoUrlQuery } from '../hooks/media/usePhotos';
import { Icon } from './ui';

interface StoredPhotoProps {
  mediaKey: string;
  label: string;
  contentFit?: 'cover' | 'contain';
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

export function StoredPhoto({
  mediaKey,
  label,
  contentFit = 'cover',
  style,
}: StoredPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { data: url, isError } = usePhotoUrlQuery(mediaKey);
  return (
    <View
      accessible
      role="img"
      aria-label={isError ? t('photo.unavailable') : label}
      style={[styles.frame, style]}
    >
      {url ? (
        <Image
          source={url}
          recyclingKey={mediaKey}
          cachePolicy="memory"
          contentFit={contentFit}
          transition={durations.short}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
});
