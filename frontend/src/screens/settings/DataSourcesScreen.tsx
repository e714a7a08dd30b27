import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconTile, ListCard, ListRow, Screen } from '../../components/ui';

const SOURCES = [
  { name: 'regulators', icon: 'flag', color: 'danger' },
  { name: 'products', icon: 'barcode', color: 'accentText' },
  { name: 'foods', icon: 'nutrition', color: 'success' },
  { name: 'catalogs', icon: 'barbell', color: 'warning' },
  { name: 'labelReading', icon: 'scan', color: 'info' },
  { name: 'software', icon: 'code-slash', color: 'silver' },
] as const;

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'sources' });
  return (
    <Screen header={<Header title={t('title')} />}>
      <ListCard>
        {SOURCES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.credit`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
