import { CURRENCIES } from '@fuelmark/domain/money';
import type { Earnings } from '@fuelmark/domain/referrals';
import { type ClientSummary, getAdherencePercent } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '../../../components/ui';
import { useEarningsQuery } from '../../../hooks/referrals/useReferrals';
import { formatNumber } from '../../../i18n/format';
import { formatMoney } from '../../../i18n/formatMoney';

/** Currencies are never added together, so this shows the first one with a pending amount. */
function formatPendingAmount(earnings: readonly Earnings[]): string {
  const totals = earnings.find(({ pending }) => pending > 0) ?? earnings[0];
  return formatMoney(totals?.pending ?? 0, totals?.id ?? CURRENCIES[0]);
}

export function DashboardTiles({
  clients,
}: {
  clients: readonly ClientSummary[] | null;
}): ReactElement {
  const { t } = useTranslation('trainers');
  const earnings = useEarningsQuery().data;
  const percent = getAdherencePercent(clients ?? []);
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <StatTile
        icon="people"
        color="info"
        value={formatNumber(clients?.length ?? null)}
        label={t('dashboard.clients', { count: clients?.length ?? 0 })}
      />
      <StatTile
        icon="checkmark-done"
        color="success"
        value={percent === null ? formatNumber(null) : t('dashboard.percent', { value: percent })}
        label={t('dashboard.onPlan')}
      />
      <StatTile
        icon="wallet"
        color="gold"
        value={earnings ? formatPendingAmount(earnings) : formatNumber(null)}
        label={t('dashboard.pending')}
      />
    </Row>
  );
}
