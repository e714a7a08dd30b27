import { getActivePlan } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListCard, ListRow } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useUser';
import { useNow } from '../../hooks/app/useClock';
import { useProGate } from '../../hooks/pro/useProGate';
import { useRestorePurchasesMutation } from '../../hooks/pro/usePurchases';
import { formatDate } from '../../i18n/format';

export function PlanCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const user = useUser();
  const plan = getActivePlan(user, useNow());
  const entitlement = plan === 'free' ? null : user.entitlements[plan];
  const { openUpgradeSheet } = useProGate();
  const restorePurchases = useRestorePurchasesMutation();
  return (
    <ListCard>
      <ListRow
        title={t('plan.name', { plan: t(`common:plans.${plan}`) })}
        subtitle={
          entitlement
            ? t('plan.activeUntil', { date: formatDate(entitlement.expiresAt, 'fullDate') })
            : t('plan.freeSummary')
        }
        leading={<IconTile icon="sparkles" />}
        detail={
          !entitlement && (
            <Button size="small" label={t('plan.upgrade')} onPress={openUpgradeSheet} />
          )
        }
      />
      <Button
        variant="link"
        label={t('plan.restore')}
        isLoading={restorePurchases.isPending}
        onPress={restorePurchases.mutate}
      />
    </ListCard>
  );
}
