import { formatBarcode } from '@fuelmark/domain/barcodes';
import { EMPTY_LABEL, readableLabelSchema } from '@fuelmark/domain/productForms';
import type { CreateProductResponse } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductLabelFields } from '../../components/products/ProductLabelFields';
import {
  Button,
  ErrorNotice,
  Header,
  Notice,
  OfflineNotice,
  Screen,
  Text,
} from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useHaptics } from '../../hooks/app/useHaptics';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useConfirmLabelMutation } from '../../hooks/scan/useLabelSubmission';
import { useDraftActions } from '../../hooks/scan/useProductDrafts';
import type { ScreenProps } from '../../navigation/routes';
import { buildProductDraft } from '../../store/productDrafts';
import { showToast } from '../../store/toast';
import { LabelPhotoPreview } from './LabelPhotoPreview';
import { LabelPhotoStep } from './LabelPhotoStep';
import { useLabelFlow } from './useLabelFlow';

export function AddProductScreen({ navigation, route }: ScreenProps<'AddProduct'>): ReactElement {
  const { t } = useTranslation('scan');
  const { barcodeKeys, mealTarget } = route.params;
  const playHaptic = useHaptics();
  const { findDraft } = useDraftActions();
  const [draft] = useState(
    () => findDraft(barcodeKeys[0]) ?? buildProductDraft(barcodeKeys, 'unknown'),
  );
  const { control, formState, handleSubmit, setValue } = useZodForm(
    readableLabelSchema,
    draft.label ?? EMPTY_LABEL,
  );
  const { step, photo, isReadingDeferred, reading, pickPhoto, skipPhoto } = useLabelFlow(
    draft,
    (text) => setValue('ingredientsText', text, { shouldDirty: true }),
  );
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);
  const confirmLabel = useConfirmLabelMutation();
  const isKnownToBeNew = draft.status === 'unknown';

  function showResult(response: CreateProductResponse | null): void {
    const productId = barcodeKeys[0];
    playHaptic('success');
    allowExit();
    if (response?.createdProduct === false) showToast({ message: t('confirm.alreadyAdded') });
    if (response && mealTarget) navigation.popTo('LogMeal', { ...mealTarget, productId });
    else navigation.replace('ProductDetail', { productId });
  }

  if (step === 'photo') {
    return (
      <LabelPhotoStep
        barcodeText={formatBarcode(barcodeKeys[0])}
        isKnownToBeNew={isKnownToBeNew}
        photo={photo}
        isReading={reading.isPending}
        error={reading.error}
        onPickPhoto={pickPhoto}
        onType={skipPhoto}
      />
    );
  }

  const submitForm = handleSubmit((label) =>
    confirmLabel.mutate({ draft, label, photo }, { onSuccess: showResult }),
  );
  return (
    <Screen
      header={
        <Header
          title={t('confirm.title')}
          trailing={<Text variant="caption">{t('step', { step: 2 })}</Text>}
        />
      }
      footer={
        <Button
          label={t('confirm.submit')}
          isLoading={confirmLabel.isPending}
          isDisabled={reading.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="secondaryText">
        {t(isKnownToBeNew ? 'confirm.firstScan' : 'confirm.matchPackage')}
      </Text>
      <LabelPhotoPreview photo={photo} isReading={reading.isPending} onPickPhoto={pickPhoto} />
      {isReadingDeferred ? (
        <OfflineNotice message={t('confirm.photoSaved')} />
      ) : (
        <ErrorNotice error={reading.error} />
      )}
      {reading.data?.isSectionFound === false && <Notice message={t('confirm.noSection')} />}
      <ProductLabelFields control={control} />
      {discardSheet}
    </Screen>
  );
}
