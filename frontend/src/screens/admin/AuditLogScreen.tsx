import type { AuditAction, AuditEntry, AuditTarget } from '@fuelmark/domain/audit';
import { type LocalDate, toLocalDate } from '@fuelmark/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  FixedScreen,
  Header,
  type IconName,
  PagedList,
  Row,
  RowIcon,
  Stack,
  Text,
} from '../../components/ui';
import { type ColorName, spacing } from '../../constants/theme';
import { useAuditLogQuery } from '../../hooks/admin/useAdminHome';
import { useToday } from '../../hooks/app/useClock';
import { formatDate, formatRelativeDate, joinDetails } from '../../i18n/format';

const OPERATOR_ACTIONS: readonly AuditAction[] = ['grantAdminRole', 'revokeAdminRole'];

const TARGET_ICONS: Record<AuditTarget['type'], { icon: IconName; color: ColorName }> = {
  flaggedAdditive: { icon: 'warning', color: 'danger' },
  product: { icon: 'barcode', color: 'accentText' },
  post: { icon: 'flag', color: 'danger' },
  comment: { icon: 'flag', color: 'danger' },
  member: { icon: 'person', color: 'info' },
  listing: { icon: 'storefront', color: 'warning' },
  referral: { icon: 'wallet', color: 'success' },
  ticket: { icon: 'help-buoy', color: 'success' },
};

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'auditLog' });
  const today = useToday();
  const entriesQuery = useAuditLogQuery();
  return (
    <FixedScreen header={<Header title={t('title')} />}>
      <PagedList
        query={entriesQuery}
        empty={<EmptyState icon="time" title={t('emptyTitle')} message={t('emptyMessage')} />}
        renderItem={(entry) => <AuditRow entry={entry} today={today} />}
      />
    </FixedScreen>
  );
}

function AuditRow({ entry, today }: { entry: AuditEntry; today: LocalDate }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'auditLog' });
  const { actor, action, target, at } = entry;
  const actorName =
    actor?.username ?? t(OPERATOR_ACTIONS.includes(action) ? 'operator' : 'deletedAccount');
  const targetName = target ? target.label : t('deletedAccount');
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <RowIcon {...TARGET_ICONS[target?.type ?? 'member']} />
      <Stack gap="xxs" isFlexible>
        <Text variant="row">{t(`actions.${action}`)}</Text>
        {targetName ? <Text>{targetName}</Text> : null}
        <Text variant="caption">
          {joinDetails(
            actorName,
            formatRelativeDate(toLocalDate(at), today),
            formatDate(at, 'time'),
          )}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
