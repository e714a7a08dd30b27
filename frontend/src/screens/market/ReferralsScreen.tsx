import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoReferralsState } from '../../components/referrals/NoReferralsState';
import { ReferralRow } from '../../components/referrals/ReferralRow';
import { FixedScreen, Header, PagedList } from '../../components/ui';
import { useOwnReferralsQuery } from '../../hooks/referrals/useReferrals';

export function ReferralsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const referralsQuery = useOwnReferralsQuery();
  return (
    <FixedScreen header={<Header title={t('earnings.title')} />}>
      <PagedList
        query={referralsQuery}
        renderItem={(referral) => <ReferralRow referral={referral} />}
        empty={<NoReferralsState />}
      />
    </FixedScreen>
  );
}
