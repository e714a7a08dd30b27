import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { Photo } from '../../hooks/media/usePhotos';

export function PlateImage({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      source={photo.uri}
      accessible
      accessibilityLabel={t('photo.attached')}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { height: 168, borderRadius: radii.card, backgroundColor: colors.card },
});
