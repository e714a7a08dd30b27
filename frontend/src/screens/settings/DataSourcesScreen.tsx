import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Header, Row, RowIcon, Screen, Text } from '../../components/ui';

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
      {SOURCES.map(({ name, icon, color }) => (
        <Card key={name} gap="sm">
          <Row>
            <RowIcon icon={icon} color={color} />
            <Text variant="cardTitle" role="heading">
              {t(`${name}.title`)}
            </Text>
          </Row>
          <Text color="secondaryText">{t(`${name}.credit`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
