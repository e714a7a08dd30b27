import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  Notice,
  QueryView,
  Screen,
  Section,
  SkeletonCards,
} from '../../../components/ui';
import { useOwnVerificationQuery } from '../../../hooks/directory/useVerification';
import type { ScreenProps } from '../../../navigation/routes';
import { ProfileCard } from '../ProfileCard';
import { VerificationIntro } from './VerificationIntro';
import { VerificationStatus } from './VerificationStatus';

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'verification' });
  const verificationQuery = useOwnVerificationQuery();
  const state = verificationQuery.data?.request.state ?? 'none';
  const openForm = (): void =>
    navigation.navigate(state === 'approved' ? 'EditDirectoryProfile' : 'VerificationApplication');

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        verificationQuery.data !== undefined && (
          <Button
            variant={state === 'pending' ? 'secondary' : 'primary'}
            label={t(`actions.${state}`)}
            onPress={openForm}
          />
        )
      }
      onRefresh={verificationQuery.refetch}
    >
      <QueryView query={verificationQuery} skeleton={<SkeletonCards heights={[106, 176]} />}>
        {(verification) => {
          if (!verification) return <VerificationIntro />;
          const { request, profile } = verification;
          const openProfile = (): void =>
            navigation.navigate('DirectoryProfile', { userId: profile.id });
          return (
            <>
              {state === 'approved' && !profile.verified ? (
                <Notice icon="eye-off" color="warning" message={t('suspendedNotice')} />
              ) : (
                <VerificationStatus request={request} />
              )}
              <Section title={t('yourProfile')}>
                <ProfileCard
                  profile={profile}
                  onPress={profile.verified ? openProfile : openForm}
                />
              </Section>
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
