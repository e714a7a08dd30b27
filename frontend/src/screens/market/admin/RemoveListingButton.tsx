import type { Listing } from '@fuelmark/domain/listings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../../components/ui';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useRemoveListingMutation } from '../../../hooks/market/useListings';

interface RemoveListingButtonProps {
  listing: Listing;
  onRemove: () => void;
}

export function RemoveListingButton({ listing, onRemove }: RemoveListingButtonProps): ReactElement {
  const { t } = useTranslation('market', { keyPrefix: 'adminListings' });
  const playHaptic = useHaptics();
  const removeListing = useRemoveListingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    playHaptic('warning');
    removeListing.mutate({ listingId: listing.id }, { onSuccess: onRemove });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="muted"
        label={t('remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('removeTitle')}
          message={t('removeMessage', { name: listing.name })}
          confirmLabel={t('remove')}
          isLoading={removeListing.isPending}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
