import {
  MAX_PAYOUT_REFERRAL_COUNT,
  REFERRAL_STATES,
  type Referral,
  type ReferralState,
} from '@fuelmark/domain/referrals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FixedScreen,
  Header,
  PagedList,
  SegmentedControl,
  Toolbar,
} from '../../../components/ui';
import { useReferralsByStateQuery } from '../../../hooks/referrals/useReferrals';
import { AdminReferralRow, SelectableReferralRow } from './AdminReferralRow';
import { PayoutSheet } from './PayoutSheet';

export function AdminReferralsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const [state, setState] = useState<ReferralState>('pending');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // A copy, so that a refetch cannot change what the admin is confirming.
  const [payoutReferrals, setPayoutReferrals] = useState<Referral[] | null>(null);
  const referralsQuery = useReferralsByStateQuery(state);
  const referrals = referralsQuery.data ?? [];
  const selectedReferrals = referrals.filter(({ id }) => selectedIds.includes(id));
  const selectedCount = selectedReferrals.length;
  const canSelect = state === 'pending' && referrals.length > 0;

  const selectIds = (ids: string[]): void =>
    setSelectedIds(ids.slice(0, MAX_PAYOUT_REFERRAL_COUNT));
  const toggleId = (id: string): void =>
    selectIds(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );

  return (
    <FixedScreen
      header={
        <Header
          title={t('adminReferrals.title')}
          trailing={
            canSelect && (
              <Button
                variant="link"
                label={t(
                  selectedCount ? 'adminReferrals.clearSelection' : 'adminReferrals.selectAll',
                )}
                onPress={() => selectIds(selectedCount ? [] : referrals.map(({ id }) => id))}
              />
            )
          }
        />
      }
      footer={
        canSelect && (
          <Button
            label={
              selectedCount
                ? t('adminReferrals.markPaid', { count: selectedCount })
                : t('adminReferrals.selectPrompt')
            }
            isDisabled={selectedCount === 0}
            onPress={() => setPayoutReferrals(selectedReferrals)}
          />
        )
      }
    >
      <Toolbar>
        <SegmentedControl
          options={REFERRAL_STATES}
          getLabel={(option) => t(`earnings.states.${option}`)}
          value={state}
          onChange={setState}
        />
      </Toolbar>
      <PagedList
        key={state}
        query={referralsQuery}
        renderItem={(referral) =>
          canSelect ? (
            <SelectableReferralRow
              referral={referral}
              isSelected={selectedIds.includes(referral.id)}
              onToggle={() => toggleId(referral.id)}
            />
          ) : (
            <AdminReferralRow referral={referral} />
          )
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t(`adminReferrals.empty.${state}`)}
            message={t(`adminReferrals.emptyMessage.${state}`)}
          />
        }
      />
      {payoutReferrals && (
        <PayoutSheet
          referrals={payoutReferrals}
          onPaid={() => setSelectedIds([])}
          onClose={() => setPayoutReferrals(null)}
        />
      )}
    </FixedScreen>
  );
}
