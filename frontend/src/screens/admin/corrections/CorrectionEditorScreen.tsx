import {
  findProductChanges,
  getProductLabel,
  readableLabelSchema,
} from '@fuelmark/domain/productForms';
import {
  NO_PRODUCT_CHANGES,
  type Product,
  type ProductCorrection,
} from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NutritionFactsField } from '../../../components/products/NutritionFactsField';
import { Button, FormTextField, Header, QueryScreen, Screen } from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useCorrectionReviewQuery } from '../../../hooks/admin/useCorrections';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { LabelPhotos } from './LabelPhotos';
import { useCorrectionActions } from './useCorrectionActions';

export function CorrectionEditorScreen({
  route,
}: ScreenProps<'AdminCorrectionEditor'>): ReactElement {
  const { t } = useTranslation('admin');
  const { data, error, refetch } = useCorrectionReviewQuery(route.params.correctionId);
  const review = data && data.product && { correction: data.correction, product: data.product };
  return (
    <QueryScreen title={t('corrections.editProduct')} query={{ data: review, error, refetch }}>
      {(formProps) => <CorrectionForm {...formProps} />}
    </QueryScreen>
  );
}

interface CorrectionFormProps {
  correction: ProductCorrection;
  product: Product;
}

function CorrectionForm({ correction, product }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation(['admin', 'scan']);
  const navigation = useAppNavigation();
  const label = getProductLabel(product);
  const proposal = correction.changes ?? NO_PRODUCT_CHANGES;
  const { control, formState, handleSubmit } = useZodForm(readableLabelSchema, {
    kind: label.kind,
    name: proposal.name ?? label.name,
    brand: proposal.brand ?? label.brand,
    ingredientsText: proposal.ingredientsText ?? label.ingredientsText,
    nutrition: proposal.nutrition ?? label.nutrition,
  });
  const { field: nutrition } = useController({ control, name: 'nutrition' });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);
  const { approveCorrection, isApproving } = useCorrectionActions(correction, () => {
    allowExit();
    navigation.popTo('AdminCorrections');
  });
  const submitForm = handleSubmit((values) =>
    approveCorrection(findProductChanges(product, values) ?? NO_PRODUCT_CHANGES),
  );
  const issuer = product.tierEvidence?.issuer;

  return (
    <Screen
      header={<Header title={t('corrections.editProduct')} />}
      footer={
        <Button
          label={t('corrections.saveAndApprove')}
          isLoading={isApproving}
          onPress={submitForm}
        />
      }
    >
      <LabelPhotos correctionId={correction.id} />
      <FormTextField
        control={control}
        name="ingredientsText"
        label={t('scan:fields.ingredients')}
        hint={issuer && t('corrections.evidenceVoided', { issuer })}
        multiline
        autoCorrect={false}
      />
      <FormTextField control={control} name="name" label={t('scan:fields.name')} />
      <FormTextField control={control} name="brand" label={t('scan:fields.brand')} />
      <NutritionFactsField value={nutrition.value} onChange={nutrition.onChange} />
      {discardSheet}
    </Screen>
  );
}
