import { optionalBarcodeFormSchema } from '@fuelmark/domain/listings';
import { EMPTY_LABEL, readableLabelSchema } from '@fuelmark/domain/productForms';
import type { CreateAdminProductRequest } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductLabelFields } from '../../../components/products/ProductLabelFields';
import { Button, ErrorNotice, FormTextField, Header, Screen } from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useServerFieldErrors } from '../../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useCreateAdminProductMutation } from '../../../hooks/market/useListings';
import type { ScreenProps } from '../../../navigation/routes';

export function NewProductScreen({
  navigation,
}: ScreenProps<'AdminListingNewProduct'>): ReactElement {
  const { t } = useTranslation('market');
  // ProductLabelFields takes a form of exactly the label's fields.
  const labelForm = useZodForm(readableLabelSchema, EMPTY_LABEL);
  const barcodeForm = useZodForm(optionalBarcodeFormSchema, { barcode: '' });
  const createProduct = useCreateAdminProductMutation();
  const formError = useServerFieldErrors(barcodeForm.setError, createProduct.error, {
    productExists: 'barcode',
  });
  const { discardSheet, allowExit } = useDiscardGuard(
    labelForm.formState.isDirty || barcodeForm.formState.isDirty,
  );

  function submitProduct(request: CreateAdminProductRequest): void {
    createProduct.mutate(request, {
      onSuccess: ({ product }) => {
        allowExit();
        navigation.replace('AdminListingEditor', { productId: product.id });
      },
    });
  }

  const submitForms = barcodeForm.handleSubmit(({ barcode }) =>
    labelForm.handleSubmit((label) => submitProduct({ ...label, barcode }))(),
  );

  return (
    <Screen
      header={<Header title={t('adminListings.newProduct')} />}
      footer={
        <>
          <ErrorNotice error={formError} />
          <Button
            label={t('adminListings.saveProduct')}
            isLoading={createProduct.isPending}
            onPress={submitForms}
          />
        </>
      }
    >
      <FormTextField
        control={barcodeForm.control}
        name="barcode"
        label={t('adminListings.barcode')}
        keyboardType="number-pad"
      />
      <ProductLabelFields control={labelForm.control} />
      {discardSheet}
    </Screen>
  );
}
