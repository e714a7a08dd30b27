import { AppError } from '@fuelmark/domain/errors';
import type { Listing } from '@fuelmark/domain/listings';
import { getBuyerParameters, resolveWebsiteAddress } from '@fuelmark/domain/website';
import { openURL } from 'expo-linking';
import { showErrorToast } from '../../store/toast';
import { useUser } from '../accounts/useUser';
import { useServices } from '../app/useServices';

interface WebsiteLinks {
  openCheckout: (listing: Listing) => void;
  /** Null in a build whose storefront forbids the link. */
  openTrainerPlan: (() => void) | null;
  openClientSubscription: (trainerId: string) => void;
}

/** Opens the website's purchase pages in the browser, with the user's id and invite code. */
export function useWebsiteLinks(): WebsiteLinks {
  const { websiteUrl, trainerPlanUrl } = useServices().settings;
  const user = useUser();

  function openPage(address: string): void {
    const url = new URL(resolveWebsiteAddress(address, websiteUrl));
    for (const [name, value] of Object.entries(getBuyerParameters(user))) {
      url.searchParams.set(name, value);
    }
    openURL(url.href).catch((error: unknown) =>
      showErrorToast(new AppError('browserUnavailable', String(error))),
    );
  }

  return {
    openCheckout: (listing) => openPage(listing.checkoutUrl),
    openTrainerPlan: trainerPlanUrl ? () => openPage(trainerPlanUrl) : null,
    openClientSubscription: (trainerId) => openPage(`/subscribe/${trainerId}`),
  };
}
