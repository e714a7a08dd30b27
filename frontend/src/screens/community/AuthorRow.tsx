import type { FeedContent } from '@fuelmark/domain/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, IconButton, Row, Stack, Text } from '../../components/ui';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { spacing } from '../../constants/theme';
import { formatRelativeTime, joinDetails } from '../../i18n/format';

interface AuthorRowProps {
  content: FeedContent;
  now: number;
  avatarSize?: number;
  menuLabel: string;
  onOpenMenu: () => void;
}

/** The top row of a post or a comment. */
export function AuthorRow({
  content: { authorUsername, authorRole, createdAt },
  now,
  avatarSize,
  menuLabel,
  onOpenMenu,
}: AuthorRowProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Row>
      <Avatar username={authorUsername} size={avatarSize} />
      <Stack gap="none" isFlexible>
        <Row gap="xs">
          <Text variant="row" numberOfLines={1}>
            {authorUsername}
          </Text>
          <VerifiedBadge role={authorRole} />
        </Row>
        <Text variant="caption">
          {joinDetails(
            authorRole !== 'member' && t(`verified.${authorRole}`),
            formatRelativeTime(createdAt, now),
          )}
        </Text>
      </Stack>
      <IconButton
        icon="ellipsis-horizontal"
        variant="muted"
        label={menuLabel}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ menuButton: { marginHorizontal: -spacing.md + 2 } });
