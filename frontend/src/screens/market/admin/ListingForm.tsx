import { type Listing, offerFormSchema, toOfferForm } from '@fuelmark/domain/listings';
import { CURRENCIES } from '@fuelmark/domain/money';
import type { Product } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../components/forms/PhotoField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { ProductRow } from '../../../components/products/ProductRow';
import {
  Button,
  Columns,
  FormTextField,
  Header,
  ListCard,
  RemovalButton,
  Screen,
  Section,
  SegmentedControl,
} from '../../../components/ui';
import { useZodForm } from '../../../hooks/app/useZodForm';
import {
  useRemoveListingMutation,
  useSaveListingMutation,
} from '../../../hooks/market/useListings';
import type { PhotoValue } from '../../../hooks/media/usePhotos';

interface ListingFormProps {
  product: Product;
  /** Null while the product is not listed. */
  listing: Listing | null;
}

export function ListingForm({ product, listing }: ListingFormProps): ReactElement {
  const { t } = useTranslation('market', { keyPrefix: 'adminListings' });
  const saveListing = useSaveListingMutation();
  const removeListing = useRemoveListingMutation();
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useZodForm(offerFormSchema, toOfferForm(product.id, listing));
  const { field: currency } = useController({ control, name: 'currency' });
  const storedPhotoKey = listing?.photoKey ?? null;
  const [photo, setPhoto] = useState<PhotoValue>(storedPhotoKey);
  const { discardSheet, closeForm } = useDiscardGuard(isDirty || photo !== storedPhotoKey);

  const submitForm = handleSubmit((offer) => {
    const stock = dirtyFields.stock ? offer.stock : null;
    saveListing.mutate(
      { ...offer, productId: product.id, stock, photo },
      { onSuccess: () => closeForm(t('saved')) },
    );
  });

  return (
    <Screen
      header={<Header title={t(listing ? 'edit' : 'create')} />}
      footer={
        <Button
          label={t(listing ? 'save' : 'publish')}
          isLoading={saveListing.isPending}
          onPress={submitForm}
        />
      }
    >
      <ListCard>
        <ProductRow product={product} />
      </ListCard>
      <PhotoField
        label={t('addPhoto')}
        hint={t('photoHint')}
        kind="picture"
        value={photo}
        onChange={setPhoto}
      />
      <Columns gap="md">
        <FormTextField
          control={control}
          name="price"
          label={t('price')}
          unit={currency.value}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="stock"
          label={t('stock')}
          keyboardType="number-pad"
        />
      </Columns>
      <Section title={t('currency')}>
        <SegmentedControl
          options={CURRENCIES}
          getLabel={(option) => option}
          value={currency.value}
          onChange={currency.onChange}
        />
      </Section>
      <FormTextField
        control={control}
        name="checkoutUrl"
        label={t('checkoutUrl')}
        hint={t('checkoutUrlHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {listing && (
        <RemovalButton
          label={t('remove')}
          title={t('removeTitle')}
          message={t('removeMessage', { name: listing.name })}
          isLoading={removeListing.isPending}
          onConfirm={() =>
            removeListing.mutate(
              { listingId: listing.id },
              { onSuccess: () => closeForm(t('removed')) },
            )
          }
        />
      )}
      {discardSheet}
    </Screen>
  );
}
