import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../hooks/accounts/useUser';
import { useAppNavigation } from '../navigation/routes';
import { Avatar, Touchable } from './ui';

export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { username } = useUser();
  return (
    <Touchable label={t('profile')} onPress={() => navigation.navigate('Profile')}>
      <Avatar username={username} />
    </Touchable>
  );
}
