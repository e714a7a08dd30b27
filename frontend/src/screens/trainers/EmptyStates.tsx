import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ButtonProps, EmptyState } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

export function NoClientsState(): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('clients.emptyTitle')}
      message={t('clients.emptyMessage')}
      action={{
        label: t('invite.title'),
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('InviteClient', {}),
      }}
    />
  );
}

export function NoProgramsState({ action }: { action?: ButtonProps }): ReactElement {
  const { t } = useTranslation('trainers');
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('programs.emptyTitle')}
      message={t('programs.emptyMessage')}
      action={action}
    />
  );
}
