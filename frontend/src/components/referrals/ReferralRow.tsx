import type { Referral, ReferralState } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { formatDate, joinDetails } from '../../i18n/format';
import { formatMoney } from '../../i18n/formatMoney';
import { ListRow, Stack, Text } from '../ui';

export const REFERRAL_STATE_COLORS: Record<ReferralState, ColorName> = {
  pending: 'warning',
  paid: 'success',
  void: 'secondaryText',
};

export function ReferralRow({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation('market');
  const hasLargeText = useHasLargeText();
  const { amount, share, currency, state, orderedAt } = referral;
  return (
    <ListRow
      title={t('earnings.order', { amount: formatMoney(amount, currency) })}
      subtitle={joinDetails(
        formatDate(orderedAt, 'fullDate'),
        state === 'void' && t('earnings.refunded'),
      )}
      detail={
        <Stack gap="none" align={hasLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="bodyStrong">{formatMoney(share, currency)}</Text>
          <Text variant="captionStrong" color={REFERRAL_STATE_COLORS[state]}>
            {t(`earnings.states.${state}`)}
          </Text>
        </Stack>
      }
    />
  );
}
