import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Header, Screen, Text } from '../../components/ui';
import { useServices } from '../../hooks/app/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function LegalScreen({ route }: ScreenProps<'Terms' | 'Privacy'>): ReactElement {
  const { t } = useTranslation('legal');
  const { settings } = useServices();
  const { title, sections } = t(route.name, { returnObjects: true });
  return (
    <Screen header={<Header title={title} />}>
      {sections.map(({ heading, text }) => (
        <Card key={heading} gap="xs">
          <Text variant="cardTitle" role="heading">
            {heading}
          </Text>
          <Text color="secondaryText">{text}</Text>
        </Card>
      ))}
      <Text variant="caption" align="center" selectable>
        {t('contact', { email: settings.supportEmail })}
      </Text>
    </Screen>
  );
}
