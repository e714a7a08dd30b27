import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Header,
  LinkRow,
  ListCard,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { APP_VERSION } from '../../constants/appVersion';
import { useUser } from '../../hooks/accounts/useUser';
import { useQueueItems } from '../../hooks/sync/useSyncQueue';
import type { ScreenProps } from '../../navigation/routes';
import { CommunitySection, RoleTools } from './CommunitySection';
import { PlanCard } from './PlanCard';
import { PreferencesSection } from './PreferencesSection';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'legal']);
  const { username, email } = useUser();
  const unsentCount = useQueueItems().length;
  return (
    <Screen header={<Header title={t('common:profile')} />}>
      <Row gap="lg" isWrapping>
        <Avatar username={username} size={64} />
        <Stack gap="none" style={styles.identity}>
          <Text variant="heading">{username}</Text>
          <Text color="secondaryText">{email}</Text>
        </Stack>
      </Row>
      <PlanCard />
      <RoleTools />
      <PreferencesSection />
      <CommunitySection />
      <Section title={t('sections.data')}>
        <ListCard>
          <LinkRow
            icon="sync"
            title={t('sync.title')}
            subtitle={
              unsentCount > 0 ? t('sync.unsent', { count: unsentCount }) : t('sync.upToDate')
            }
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <LinkRow
            icon="download"
            title={t('export.title')}
            onPress={() => navigation.navigate('ExportData')}
          />
        </ListCard>
      </Section>
      <Section title={t('sections.help')}>
        <ListCard>
          <LinkRow
            icon="help-buoy"
            title={t('support.title')}
            onPress={() => navigation.navigate('Support')}
          />
          <LinkRow
            icon="library"
            title={t('sources.title')}
            onPress={() => navigation.navigate('DataSources')}
          />
          <LinkRow
            icon="document-text"
            title={t('legal:Terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <LinkRow
            icon="lock-closed"
            title={t('legal:Privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <SignOutRow />
        <LinkRow
          icon="trash"
          color="danger"
          title={t('deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Text variant="caption" align="center">
        {t('version', { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { flexShrink: 1 } });
