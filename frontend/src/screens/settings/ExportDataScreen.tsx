import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  Header,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Text,
} from '../../components/ui';
import { useExportDataMutation } from '../../hooks/settings/useExportData';
import { formatNumber } from '../../i18n/format';

const EXPORTS = [
  { kind: 'everything', icon: 'archive', color: 'info' },
  { kind: 'meals', icon: 'restaurant', color: 'success' },
  { kind: 'workouts', icon: 'barbell', color: 'accentText' },
] as const;

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const {
    mutate: exportFile,
    variables: lastKind,
    isPending,
    error,
    documentCount,
  } = useExportDataMutation();
  return (
    <Screen header={<Header title={t('title')} />}>
      <Text color="secondaryText">{t('message')}</Text>
      <ListCard>
        {EXPORTS.map(({ kind, icon, color }) => {
          const isExporting = isPending && kind === lastKind;
          return (
            <ListRow
              key={kind}
              title={t(`${kind}.title`)}
              subtitle={
                isExporting
                  ? t('progress', { documentCount: formatNumber(documentCount) })
                  : t(`${kind}.summary`)
              }
              leading={<IconTile icon={icon} color={color} />}
              trailing={
                <IconButton
                  icon="share-outline"
                  variant="tinted"
                  label={t(`${kind}.action`)}
                  isLoading={isExporting}
                  isDisabled={isPending}
                  onPress={() => exportFile(kind)}
                />
              }
            />
          );
        })}
      </ListCard>
      <ErrorNotice error={error} onRetry={() => lastKind && exportFile(lastKind)} />
    </Screen>
  );
}
