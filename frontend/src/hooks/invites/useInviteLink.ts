import { AppError } from '@fuelmark/domain/errors';
import { resolveWebsiteAddress } from '@fuelmark/domain/website';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { showErrorToast } from '../../store/toast';
import { useUser } from '../accounts/useUser';
import { useServices } from '../app/useServices';

interface InviteLink {
  code: string;
  url: string;
  shareLink: () => Promise<unknown>;
}

/** The signed-in member's own link. For a trainer it is also the referral link. */
export function useInviteLink(): InviteLink {
  const { t } = useTranslation('market');
  const { settings } = useServices();
  const { referralCode } = useUser();
  const url = resolveWebsiteAddress(`/invite/${referralCode}`, settings.websiteUrl);
  return {
    code: referralCode,
    url,
    // Android ignores Share's `url`, so the message contains it.
    shareLink: () =>
      Share.share({ message: t('invite.shareMessage', { url }) }).catch((error: unknown) =>
        showErrorToast(new AppError('sharingUnavailable', String(error))),
      ),
  };
}
