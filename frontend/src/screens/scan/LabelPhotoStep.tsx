import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, ErrorNotice, Header, Screen, Stack, Text } from '../../components/ui';
import { colors, getTint, radii, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import type { Photo, PhotoSource } from '../../hooks/media/usePhotos';
import { Viewfinder } from './Viewfinder';

const ILLUSTRATION_LINE_WIDTHS = ['100%', '92%', '97%', '55%'] as const;

interface LabelPhotoStepProps {
  barcodeText: string;
  /** False while the server has not confirmed that the barcode is new. */
  isKnownToBeNew: boolean;
  photo: Photo | null;
  isReading: boolean;
  error: Error | null;
  onPickPhoto: (source: PhotoSource) => void;
  onType: () => void;
}

export function LabelPhotoStep({
  barcodeText,
  isKnownToBeNew,
  photo,
  isReading,
  error,
  onPickPhoto,
  onType,
}: LabelPhotoStepProps): ReactElement {
  const { t } = useTranslation('scan');
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const { title, message } = t(isKnownToBeNew ? 'labelPhoto.newProduct' : 'labelPhoto.draft', {
    returnObjects: true,
  });
  return (
    <Screen
      header={
        <Header
          title={t('labelPhoto.title')}
          trailing={<Text variant="caption">{t('step', { step: 1 })}</Text>}
        />
      }
      footer={
        <>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="images-outline"
              label={t('labelPhoto.library')}
              isDisabled={isReading}
              onPress={() => onPickPhoto('library')}
            />
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('typeInstead')}
              onPress={onType}
            />
          </ButtonRow>
          <Button
            icon="camera"
            label={t(isReading ? 'labelPhoto.reading' : 'labelPhoto.photograph')}
            isLoading={isReading}
            onPress={() => onPickPhoto('camera')}
          />
        </>
      }
    >
      <ErrorNotice error={error} />
      <Stack gap={isCompact ? 'md' : 'xl'} align="center" style={!isCompact && styles.content}>
        {!hasLargeText && (
          <Viewfinder>
            {photo ? (
              <Image
                source={photo.uri}
                accessibilityLabel={t('confirm.photo')}
                style={styles.label}
              />
            ) : (
              <Stack aria-hidden justify="center" style={[styles.label, styles.illustration]}>
                <Text variant="label" color="onAccent" allowFontScaling={false}>
                  {t('fields.ingredients')}
                </Text>
                {ILLUSTRATION_LINE_WIDTHS.map((width) => (
                  <View key={width} style={[styles.line, { width }]} />
                ))}
              </Stack>
            )}
          </Viewfinder>
        )}
        <Stack gap="sm">
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {message}
          </Text>
          <Text variant="caption" align="center">
            {t('drafts.untitled', { barcode: barcodeText })}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl, paddingHorizontal: spacing.sm },
  label: { width: '84%', height: 132, borderRadius: radii.input },
  illustration: { padding: spacing.lg, backgroundColor: colors.silver },
  line: { height: 7, borderRadius: radii.full, backgroundColor: getTint('onAccent', 0.3) },
});
