import type { FeedContent } from '@fuelmark/domain/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconButton, Row, Stack, Text, Touchable } from '../../components/ui';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { heights, spacing } from '../../constants/theme';
import { formatRelativeTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';

interface AuthorRowProps {
  content: FeedContent;
  now: number;
  avatarSize?: number;
  menuLabel: string;
  onOpenMenu: () => void;
}

/** The top row of a post or a comment. A verified author links to their directory profile. */
export function AuthorRow({
  content: { authorId, authorUsername, authorRole, createdAt },
  now,
  avatarSize,
  menuLabel,
  onOpenMenu,
}: AuthorRowProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const details = joinDetails(
    authorRole !== 'member' && t(`verified.${authorRole}`),
    formatRelativeTime(createdAt, now),
  );
  const author = (
    <Row>
      <Avatar username={authorUsername} size={avatarSize} />
      <Stack gap="none" isFlexible>
        <Row gap="xs">
          <Text variant="row">{authorUsername}</Text>
          <VerifiedBadge role={authorRole} />
        </Row>
        <Text variant="caption">{details}</Text>
      </Stack>
    </Row>
  );
  return (
    <Row>
      {authorRole === 'member' ? (
        <View style={styles.author}>{author}</View>
      ) : (
        <Touchable
          role="link"
          label={joinDetails(authorUsername, details)}
          onPress={() => navigation.navigate('DirectoryProfile', { userId: authorId })}
          style={styles.author}
        >
          {author}
        </Touchable>
      )}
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

const styles = StyleSheet.create({
  author: { flex: 1, minHeight: heights.touchTarget, justifyContent: 'center' },
  menuButton: { marginHorizontal: -spacing.md + 2 },
});
