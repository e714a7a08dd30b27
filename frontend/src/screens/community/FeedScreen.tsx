import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileButton } from '../../components/ProfileButton';
import { Screen, TabHeader } from '../../components/ui';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Feed')} trailing={<ProfileButton />} />}>
      {null}
    </Screen>
  );
}
