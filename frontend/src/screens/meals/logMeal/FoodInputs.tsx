import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { IconButton, Row, SearchField, Stack } from '../../../components/ui';
import { colors, heights, radii } from '../../../constants/theme';
import { type Photo, usePickPhotoMutation } from '../../../hooks/media/usePhotos';
import { useProGate } from '../../../hooks/pro/useProGate';
import type { MealTarget } from '../../../navigation/params/meals';
import { useAppNavigation } from '../../../navigation/routes';

interface FoodInputsProps {
  target: MealTarget;
  query: string;
  autoFocus: boolean;
  onChangeQuery: (query: string) => void;
}

/** Search, barcode and photo. */
export function FoodInputs({
  target,
  query,
  autoFocus,
  onChangeQuery,
}: FoodInputsProps): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const { hasPro } = useProGate();
  const pickPhoto = usePickPhotoMutation('picture');
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate('ScanForMeal', { mealTarget: target });
  }

  function openPhoto(photo: Photo | null): void {
    if (photo) navigation.navigate(hasPro ? 'PlatePhoto' : 'QuickAdd', { ...target, photo });
  }

  return (
    <Row gap="sm">
      <Stack isFlexible>
        <SearchField
          label={t('search.label')}
          autoFocus={autoFocus}
          value={query}
          onChangeText={onChangeQuery}
        />
      </Stack>
      <IconButton
        icon="barcode-outline"
        variant="tinted"
        label={t('search.scan')}
        onPress={openScanner}
        style={styles.button}
      />
      <IconButton
        icon="camera-outline"
        variant="tinted"
        label={t('search.photo')}
        isLoading={pickPhoto.isPending}
        onPress={() => setIsChoosingSource(true)}
        style={styles.button}
      />
      {isChoosingSource && (
        <PhotoSourceSheet
          title={t('search.photo')}
          onSelect={(source) => pickPhoto.mutate(source, { onSuccess: openPhoto })}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.input,
    height: heights.input,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
});
