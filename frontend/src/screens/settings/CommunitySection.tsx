import { isVerifiedRole } from '@fuelmark/domain/directory';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, ListCard, Section } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useUser';
import { useAppNavigation } from '../../navigation/routes';

function TrainerDashboardRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <LinkRow
      icon="clipboard"
      color="accentText"
      title={t('links.trainerDashboard')}
      onPress={() => navigation.navigate('TrainerDashboard')}
    />
  );
}

/** The daily tools of a trainer, a studio or an admin, at the top of the profile. */
export function RoleTools(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { role } = useUser();
  if (role === 'member') return null;
  return (
    <ListCard>
      {role === 'trainer' && <TrainerDashboardRow />}
      {role === 'admin' ? (
        <LinkRow
          icon="shield-checkmark"
          color="accentText"
          title={t('links.moderation')}
          onPress={() => navigation.navigate('Admin')}
        />
      ) : (
        <LinkRow
          icon="mail"
          color="accentText"
          title={t('links.contactRequests')}
          onPress={() => navigation.navigate('ContactRequests')}
        />
      )}
    </ListCard>
  );
}

export function CommunitySection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { role } = useUser();
  const isVerified = isVerifiedRole(role);
  return (
    <Section title={t('sections.community')}>
      <ListCard>
        <LinkRow
          icon="gift"
          color="warning"
          title={t('links.invite')}
          onPress={() => navigation.navigate('Invite')}
        />
        <LinkRow
          icon="people"
          color="success"
          title={t('links.myTrainer')}
          onPress={() => navigation.navigate('MyTrainer')}
        />
        {!isVerified && (
          <LinkRow
            icon="mail"
            color="info"
            title={t('links.contactRequests')}
            onPress={() => navigation.navigate('ContactRequests')}
          />
        )}
        {role !== 'admin' && (
          <LinkRow
            icon="checkmark-circle"
            color="info"
            title={t(isVerified ? 'links.directoryProfile' : 'links.getVerified')}
            onPress={() => navigation.navigate('Verification')}
          />
        )}
        {role === 'member' && <TrainerDashboardRow />}
        <LinkRow
          icon="ban"
          title={t('links.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </ListCard>
    </Section>
  );
}
