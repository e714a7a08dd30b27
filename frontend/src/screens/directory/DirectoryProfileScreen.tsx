import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileAboutCard, ProfileHeading } from '../../components/directory/ProfileSections';
import {
  Button,
  Card,
  EmptyState,
  Header,
  QueryScreen,
  Screen,
  Section,
  SkeletonCards,
} from '../../components/ui';
import { getTint } from '../../constants/theme';
import { useUser } from '../../hooks/accounts/useUser';
import { useLatestRequestQuery } from '../../hooks/directory/useContactRequests';
import { useDirectoryProfileQuery } from '../../hooks/directory/useDirectory';
import type { ScreenProps } from '../../navigation/routes';
import { ContactButton } from './requests/ContactButton';
import { RequestStatusBadge, RequestThread } from './requests/RequestThread';

export function DirectoryProfileScreen({
  navigation,
  route,
}: ScreenProps<'DirectoryProfile'>): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'profile' });
  const { userId } = route.params;
  const isOwnProfile = useUser().id === userId;
  const profileQuery = useDirectoryProfileQuery(userId);
  const requestQuery = useLatestRequestQuery(userId);
  const latestRequest = requestQuery.data ?? null;

  return (
    <QueryScreen
      query={profileQuery}
      skeleton={<SkeletonCards heights={[190, 220]} />}
      notFound={
        <EmptyState
          icon="compass"
          title={t('unlistedTitle')}
          action={{ label: t('browse'), onPress: () => navigation.popTo('Directory') }}
        />
      }
    >
      {(profile) => (
        <Screen
          header={<Header />}
          backdrop={
            <LinearGradient
              colors={[getTint('accent', 0.2), getTint('accent', 0)]}
              style={styles.backdrop}
            />
          }
          footer={
            isOwnProfile ? (
              <Button
                label={t('edit')}
                onPress={() => navigation.navigate('EditDirectoryProfile')}
              />
            ) : (
              <ContactButton profile={profile} latestRequest={latestRequest} />
            )
          }
          onRefresh={() => Promise.all([profileQuery.refetch(), requestQuery.refetch()])}
        >
          <ProfileHeading profile={profile} />
          <ProfileAboutCard profile={profile} />
          {latestRequest && (
            <Section
              title={t('yourRequest')}
              trailing={<RequestStatusBadge status={latestRequest.status} />}
            >
              <Card>
                <RequestThread request={latestRequest} />
              </Card>
            </Section>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, width: '100%', height: 300 },
});
