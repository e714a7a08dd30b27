import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StoredPhoto } from '../../components/StoredPhoto';
import { Card, Stack, Text, Touchable } from '../../components/ui';
import type { FeedPost } from '../../hooks/community/useFeed';
import { AuthorRow } from './AuthorRow';
import { PostActions } from './PostActions';
import { WorkoutSummaryPanel } from './WorkoutSummaryPanel';

interface PostCardProps {
  post: FeedPost;
  now: number;
  /** Absent on the post's own screen, which shows the photo uncropped. */
  onOpen?: () => void;
  onComment: () => void;
  onOpenMenu: () => void;
}

export function PostCard({
  post,
  now,
  onOpen,
  onComment,
  onOpenMenu,
}: PostCardProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'post' });
  const username = post.authorUsername;
  const body = (
    <Stack>
      {post.text ? <Text>{post.text}</Text> : null}
      {post.photoKey ? (
        <StoredPhoto
          mediaKey={post.photoKey}
          label={t('photo', { username })}
          contentFit={onOpen ? 'cover' : 'contain'}
          style={styles.photo}
        />
      ) : null}
      {post.workout && <WorkoutSummaryPanel workout={post.workout} />}
    </Stack>
  );
  return (
    <Card>
      <AuthorRow
        content={post}
        now={now}
        menuLabel={t('menu', { username })}
        onOpenMenu={onOpenMenu}
      />
      {onOpen ? (
        // A screen reader reads the parts one by one, and opens the post with its Comments button.
        <Touchable accessible={false} role="none" label={t('view')} onPress={onOpen}>
          {body}
        </Touchable>
      ) : (
        body
      )}
      {post.status === 'visible' && <PostActions post={post} onComment={onComment} />}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
