import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from '../../../components/trainers/InvitationCard';
import { EmptyState, Header, QueryView, Screen, SkeletonCards } from '../../../components/ui';
import { useUser } from '../../../hooks/accounts/useUser';
import { useCoachingQuery } from '../../../hooks/trainers/useCoaching';
import type { ScreenProps } from '../../../navigation/routes';
import { TrainerDetails } from './TrainerDetails';

export function MyTrainerScreen({ navigation }: ScreenProps<'MyTrainer'>): ReactElement {
  const { t } = useTranslation('trainers');
  const { username } = useUser();
  const query = useCoachingQuery();
  return (
    <Screen header={<Header title={t('myTrainer.title')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[56, 250, 190]} />}>
        {({ activeLink, program, invitations }) => (
          <>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {activeLink ? (
              <TrainerDetails link={activeLink} program={program} />
            ) : (
              <EmptyState
                icon="people-outline"
                title={t('myTrainer.emptyTitle')}
                message={t('myTrainer.emptyMessage', { username })}
                action={{
                  label: t('myTrainer.find'),
                  icon: 'compass-outline',
                  onPress: () => navigation.navigate('Directory'),
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
