import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpecialtyTags } from '../../components/directory/SpecialtyTags';
import { Avatar, Icon, Row, Stack, Text, TouchableCard } from '../../components/ui';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import type { DirectoryResult } from '../../hooks/directory/useDirectory';
import { joinDetails } from '../../i18n/format';
import { formatDistance } from '../../i18n/formatDistance';

interface ProfileCardProps {
  profile: DirectoryResult;
  onPress: () => void;
}

export function ProfileCard({ profile, onPress }: ProfileCardProps): ReactElement {
  const { t } = useTranslation('directory');
  const { name, type, city, bio, specialties, verified, distanceKm } = profile;
  const details = joinDetails(t(`types.${type}`), city);
  const distance = distanceKm === undefined ? null : formatDistance(distanceKm);
  const hasLargeText = useHasLargeText();
  const heading = (
    <Stack gap="xxs">
      <Text variant="cardTitle" numberOfLines={hasLargeText ? undefined : 2}>
        {name}
      </Text>
      <Row gap="xs" align="flex-start">
        {verified && <VerifiedBadge role={type} />}
        <Text variant="caption">{details}</Text>
      </Row>
    </Stack>
  );
  return (
    <TouchableCard
      label={name}
      accessibilityHint={joinDetails(details, distance)}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Avatar username={name} size={48} />
        {!hasLargeText && <Stack isFlexible>{heading}</Stack>}
        {distance ? (
          <Stack gap="xxs" align="center">
            <Icon name="navigate" size={16} color="accentText" />
            <Text variant="captionStrong">{distance}</Text>
          </Stack>
        ) : (
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        )}
      </Row>
      {hasLargeText && heading}
      <Text color="secondaryText" numberOfLines={2}>
        {bio}
      </Text>
      <SpecialtyTags specialties={specialties} />
    </TouchableCard>
  );
}
