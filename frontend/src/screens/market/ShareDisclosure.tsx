import { REFERRAL_PERCENT } from '@fuelmark/domain/referrals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useUser';
import { useInviterQuery } from '../../hooks/invites/useInviter';

/** Says who earns from the user's orders. Until the owner is known, it names the code instead. */
export function ShareDisclosure(): ReactNode {
  const { t } = useTranslation('market');
  const { referredByCode: code } = useUser();
  const { data: inviter } = useInviterQuery(code);
  const mayEarnShare = inviter === undefined || inviter?.isEarningShare;
  if (!code || !mayEarnShare) return null;
  return (
    <Row gap="sm">
      <Icon name="link" size={18} color="secondaryText" />
      <Text variant="caption">
        {inviter
          ? t('disclosure.earning', { username: inviter.username, percent: REFERRAL_PERCENT })
          : t('disclosure.unknown', { code, percent: REFERRAL_PERCENT })}
      </Text>
    </Row>
  );
}
