import {
  errorReportFormSchema,
  findProductChanges,
  getProductLabel,
  isErrorReportEmpty,
} from '@fuelmark/domain/productForms';
import { type Product, PRODUCT_ERROR_REASONS } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/forms/PhotoField';
import { NutritionFactsField } from '../../components/products/NutritionFactsField';
import {
  Button,
  EmptyState,
  FormTextField,
  Header,
  QueryScreen,
  RadioChips,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useZodForm } from '../../hooks/app/useZodForm';
import type { Photo } from '../../hooks/media/usePhotos';
import { useProductQuery } from '../../hooks/products/useProducts';
import { useReportProductErrorMutation } from '../../hooks/products/useReportProductError';
import type { ScreenProps } from '../../navigation/routes';

export function ReportProductErrorScreen({
  route,
}: ScreenProps<'ReportProductError'>): ReactElement {
  const { t } = useTranslation('scan');
  const productQuery = useProductQuery(route.params.productId);
  return (
    <QueryScreen
      title={t('report.title')}
      query={productQuery}
      notFound={<EmptyState icon="barcode-outline" title={t('detail.removedTitle')} />}
    >
      {(product) => <ErrorReportForm product={product} />}
    </QueryScreen>
  );
}

function ErrorReportForm(props: { product: Product }): ReactElement {
  const { t } = useTranslation('scan');
  // Changes are found against the version that filled the form, not against a refetched one.
  const [product] = useState(props.product);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const { control, formState, handleSubmit, setError } = useZodForm(errorReportFormSchema, {
    ...getProductLabel(product),
    reason: 'wrongIngredients',
    details: '',
  });
  const { field: reason } = useController({ control, name: 'reason' });
  const { field: nutrition } = useController({ control, name: 'nutrition' });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty || photo !== null);
  const reportError = useReportProductErrorMutation();

  const submitForm = handleSubmit((values) => {
    const changes = findProductChanges(product, values);
    const report = { reason: values.reason, details: values.details, changes };
    if (isErrorReportEmpty(report, photo !== null))
      return setError('details', { message: t('report.empty') });
    reportError.mutate(
      { ...report, productId: product.id, photo },
      { onSuccess: () => closeForm(t('report.sent')) },
    );
  });

  return (
    <Screen
      header={<Header title={t('report.title')} />}
      footer={
        <Button label={t('report.submit')} isLoading={reportError.isPending} onPress={submitForm} />
      }
    >
      <Text color="secondaryText">{t('report.message', { name: product.name })}</Text>
      <Section title={t('report.reasonTitle')}>
        <RadioChips
          options={PRODUCT_ERROR_REASONS}
          getLabel={(option) => t(`report.reasons.${option}`)}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Section>
      {(reason.value === 'wrongIngredients' || formState.errors.ingredientsText) && (
        <FormTextField
          control={control}
          name="ingredientsText"
          label={t('fields.ingredients')}
          multiline
          autoCorrect={false}
        />
      )}
      {reason.value === 'wrongNutrition' && (
        <NutritionFactsField value={nutrition.value} onChange={nutrition.onChange} />
      )}
      {(reason.value === 'wrongName' || formState.errors.name || formState.errors.brand) && (
        <>
          <FormTextField control={control} name="name" label={t('fields.name')} />
          <FormTextField
            control={control}
            name="brand"
            label={t('fields.brand')}
            autoCapitalize="words"
          />
        </>
      )}
      <FormTextField control={control} name="details" label={t('report.details')} multiline />
      <PhotoField
        label={t('report.addPhoto')}
        hint={t('report.photoHint')}
        kind="document"
        value={photo}
        onChange={setPhoto}
      />
      {discardSheet}
    </Screen>
  );
}
