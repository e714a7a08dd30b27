import { findPurchaseRestriction, type Listing } from '@fuelmark/domain/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useUser';
import { useNow } from '../../hooks/app/useClock';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useWebsiteLinks } from '../../hooks/market/useWebsiteLinks';
import { formatMoney } from '../../i18n/formatMoney';
import { ShareDisclosure } from './ShareDisclosure';

export function BuyButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { openCheckout } = useWebsiteLinks();
  const isOnline = useIsOnline();
  const restriction =
    findPurchaseRestriction(listing, useUser(), useNow()) ?? (isOnline ? null : 'offline');
  const price = formatMoney(listing.price, listing.currency);
  return (
    <Stack gap="sm">
      {restriction === null && <ShareDisclosure />}
      {restriction === 'adultsOnly' && (
        <Text variant="caption" align="center">
          {t('item.adultsOnlyMessage')}
        </Text>
      )}
      <Button
        variant={restriction ? 'secondary' : 'primary'}
        icon={restriction ? undefined : 'open-outline'}
        label={restriction ? t(`item.restrictions.${restriction}`) : t('item.buy', { price })}
        isDisabled={restriction !== null}
        onPress={() => openCheckout(listing)}
      />
    </Stack>
  );
}
