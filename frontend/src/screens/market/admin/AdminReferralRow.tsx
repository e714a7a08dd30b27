import type { Referral } from '@fuelmark/domain/referrals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Text, Touchable } from '../../../components/ui';
import { formatDate, joinDetails } from '../../../i18n/format';
import { formatMoney } from '../../../i18n/formatMoney';

interface AdminReferralRowProps {
  referral: Referral;
  leading?: ReactNode;
}

export function AdminReferralRow({ referral, leading }: AdminReferralRowProps): ReactElement {
  const { t } = useTranslation('market');
  const { orderId, trainerUsername, amount, share, currency, state, orderedAt, paidAt } = referral;
  const lines = [
    joinDetails(orderId, formatMoney(amount, currency), formatDate(orderedAt, 'monthDay')),
  ];
  if (paidAt !== null) {
    const textKey = state === 'void' ? 'refundedAfterPayout' : 'paidOut';
    lines.push(t(`adminReferrals.${textKey}`, { date: formatDate(paidAt, 'fullDate') }));
  }
  return (
    <ListRow
      title={trainerUsername ?? t('adminReferrals.deletedTrainer')}
      subtitle={lines.join('\n')}
      leading={leading}
      detail={<Text variant="bodyStrong">{formatMoney(share, currency)}</Text>}
    />
  );
}

interface SelectableReferralRowProps {
  referral: Referral;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableReferralRow({
  referral,
  isSelected,
  onToggle,
}: SelectableReferralRowProps): ReactElement {
  const { t } = useTranslation('market');
  return (
    <Touchable
      role="checkbox"
      label={t('adminReferrals.selectLabel', {
        share: formatMoney(referral.share, referral.currency),
        username: referral.trainerUsername ?? t('adminReferrals.deletedTrainer'),
        orderId: referral.orderId,
      })}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onToggle}
    >
      <AdminReferralRow
        referral={referral}
        leading={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accentText' : 'secondaryText'}
            size={26}
          />
        }
      />
    </Touchable>
  );
}
