import type { DirectoryProfile } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Avatar, Badge, Card, Row, Stack, Text } from '../ui';
import { SpecialtyTags } from './SpecialtyTags';

export function ProfileHeading({ profile }: { profile: DirectoryProfile }): ReactElement {
  const { t } = useTranslation(['directory', 'community']);
  const { name, username, type, city, verified } = profile;
  return (
    <Stack align="center" style={styles.heading}>
      <Avatar username={name} size={88} />
      <Stack gap="none">
        <Text variant="heading" role="heading" align="center">
          {name}
        </Text>
        <Text color="secondaryText" align="center">
          {username}
        </Text>
      </Stack>
      <Row gap="sm" justify="center" isWrapping>
        {verified ? (
          <Badge label={t(`community:verified.${type}`)} icon="checkmark-circle" color="info" />
        ) : (
          <Badge label={t(`types.${type}`)} />
        )}
        <Badge label={city} icon="location" />
      </Row>
    </Stack>
  );
}

export function ProfileAboutCard({ profile }: { profile: DirectoryProfile }): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'profile' });
  return (
    <Card gap="lg">
      <Stack gap="sm">
        <Text variant="label" role="heading">
          {t('about')}
        </Text>
        <Text selectable>{profile.bio}</Text>
      </Stack>
      <Stack gap="sm">
        <Text variant="label" role="heading">
          {t('specialties')}
        </Text>
        <SpecialtyTags specialties={profile.specialties} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.sm } });
