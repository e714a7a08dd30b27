import { type Referral, sumPayouts } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inset, Row, Sheet, Text } from '../../../components/ui';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useMarkReferralsPaidMutation } from '../../../hooks/referrals/useReferrals';
import { formatMoney } from '../../../i18n/formatMoney';
import { showToast } from '../../../store/toast';

interface PayoutSheetProps {
  referrals: Referral[];
  onPaid: () => void;
  onClose: () => void;
}

export function PayoutSheet({ referrals, onPaid, onClose }: PayoutSheetProps): ReactElement {
  const { t } = useTranslation('market', { keyPrefix: 'adminReferrals' });
  const playHaptic = useHaptics();
  const markPaid = useMarkReferralsPaidMutation();

  function confirmPayout(): void {
    markPaid.mutate(
      { referralIds: referrals.map(({ id }) => id) },
      {
        onSuccess: () => {
          playHaptic('success');
          showToast({ message: t('marked', { count: referrals.length }) });
          onPaid();
        },
        onSettled: onClose,
      },
    );
  }

  return (
    <Sheet title={t('confirmTitle')} message={t('confirmMessage')} onClose={onClose}>
      <Inset gap="sm">
        {sumPayouts(referrals).map(({ id, trainerUsername, share, currency }) => (
          <Row key={id} accessible justify="space-between">
            <Text variant="row">{trainerUsername ?? t('deletedTrainer')}</Text>
            <Text variant="figure">{formatMoney(share, currency)}</Text>
          </Row>
        ))}
      </Inset>
      <Button label={t('confirm')} isLoading={markPaid.isPending} onPress={confirmPayout} />
    </Sheet>
  );
}
