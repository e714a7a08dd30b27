import type { ClientLink } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar, ListCard, ListRow } from '../ui';

export function InvitationCard({ invitation }: { invitation: ClientLink }): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title={t('invitation.from', { username: invitation.trainerUsername })}
        subtitle={t('invitation.review')}
        leading={<Avatar username={invitation.trainerUsername} />}
        hasChevron
        onPress={() => navigation.navigate('TrainerInvitation', { invitation })}
      />
    </ListCard>
  );
}
