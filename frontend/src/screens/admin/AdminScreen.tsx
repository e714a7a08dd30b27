import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  ErrorNotice,
  Header,
  IconTile,
  LinkRow,
  ListCard,
  OfflineNotice,
  Row,
  Screen,
  Section,
  Text,
  TouchableCard,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useQueueCountsQuery } from '../../hooks/admin/useAdminHome';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { formatNumber } from '../../i18n/format';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';

/** Fits the longest word of a title at the default text size. */
const MIN_TILE_WIDTH = 120;

const QUEUES = [
  { name: 'reports', route: 'AdminReports', icon: 'flag', color: 'danger' },
  { name: 'corrections', route: 'AdminCorrections', icon: 'create', color: 'accentText' },
  { name: 'verifications', route: 'AdminVerifications', icon: 'checkmark-circle', color: 'info' },
  { name: 'tickets', route: 'AdminSupportTickets', icon: 'help-buoy', color: 'success' },
] as const;

const TOOLS = [
  { name: 'additives', route: 'AdminAdditives', icon: 'warning', color: 'danger' },
  { name: 'evidence', route: 'AdminEvidence', icon: 'ribbon', color: 'gold' },
  { name: 'listings', route: 'AdminListings', icon: 'storefront', color: 'info' },
  { name: 'referrals', route: 'AdminReferrals', icon: 'wallet', color: 'success' },
  { name: 'auditLog', route: 'AdminAuditLog', icon: 'time', color: 'silver' },
] as const;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'home' });
  const isOnline = useIsOnline();
  const { data: counts, error, refetch } = useQueueCountsQuery();
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={refetch}>
      {isOnline ? <ErrorNotice error={error} onRetry={refetch} /> : <OfflineNotice />}
      <Section title={t('queuesTitle')}>
        <Row align="stretch" isWrapping>
          {QUEUES.map((queue) => (
            <QueueTile key={queue.name} queue={queue} count={counts?.[queue.name] ?? null} />
          ))}
        </Row>
      </Section>
      <Section title={t('toolsTitle')}>
        <ListCard>
          {TOOLS.map(({ name, route, icon, color }) => (
            <LinkRow
              key={name}
              icon={icon}
              color={color}
              title={t(`tools.${name}.title`)}
              subtitle={t(`tools.${name}.subtitle`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

interface QueueTileProps {
  queue: (typeof QUEUES)[number];
  /** Null while unknown. */
  count: number | null;
}

function QueueTile({ queue, count }: QueueTileProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'home' });
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const title = t(`queues.${queue.name}`);
  return (
    <TouchableCard
      label={title}
      accessibilityHint={count === null ? undefined : t('waitingCount', { count })}
      onPress={() => navigation.navigate(queue.route)}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) }]}
    >
      <Row justify="space-between" isWrapping>
        <IconTile icon={queue.icon} color={queue.color} size={40} />
        <Text variant="title" color={count ? 'text' : 'secondaryText'}>
          {formatNumber(count)}
        </Text>
      </Row>
      <Text variant="control">{title}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md + 2 },
});
