import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, Stack } from '../../../components/ui';
import { useIsCompact } from '../../../hooks/app/useIsCompact';

/** Only the icon on a compact screen, where the badge would wrap the title and shift the sets. */
export function RecordBadge(): ReactElement {
  const { t } = useTranslation('workouts');
  const isCompact = useIsCompact();
  if (!isCompact) return <Badge icon="trophy" color="gold" label={t('records.badge')} />;
  return (
    <Stack accessible role="img" aria-label={t('records.badge')}>
      <Icon name="trophy" color="gold" />
    </Stack>
  );
}
