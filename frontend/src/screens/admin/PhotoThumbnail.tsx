import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StoredPhoto } from '../../components/StoredPhoto';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { AdminParams } from '../../navigation/params/admin';
import { useAppNavigation } from '../../navigation/routes';

export function PhotoThumbnail({ mediaKey, title }: AdminParams['AdminPhoto']): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={title}
      accessibilityHint={t('photo.openHint')}
      onPress={() => navigation.navigate('AdminPhoto', { mediaKey, title })}
      style={styles.thumbnail}
    >
      <StoredPhoto mediaKey={mediaKey} label={title} contentFit="contain" style={styles.photo} />
      <Row gap="xs" justify="center">
        <Icon name="expand" size={14} color="secondaryText" />
        <Text variant="caption">{title}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { gap: spacing.sm - 2 },
  photo: { aspectRatio: 4 / 3 },
});
