import type { Comment } from '@fuelmark/domain/feed';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  PagedList,
  Section,
  SkeletonRows,
  Stack,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/app/useClock';
import type { FeedPost } from '../../hooks/community/useFeed';
import { useComments } from '../../hooks/community/usePost';
import { AuthorRow } from './AuthorRow';
import { HiddenPostNotice } from './HiddenPostNotice';
import { PostCard } from './PostCard';
import type { ContentMenu } from './useContentMenu';

const COMMENT_AVATAR_SIZE = 36;

interface PostThreadProps {
  post: FeedPost;
  menu: ContentMenu;
  /** The list scrolls to this comment when it arrives. */
  sentCommentId: string | null;
  onComment: () => void;
}

/** A post above its latest comments, in the order in which they were written. */
export function PostThread({
  post,
  menu,
  sentCommentId,
  onComment,
}: PostThreadProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'comments' });
  const now = useNow();
  const comments = useComments(post.id);
  const listRef = useRef<FlashListRef<Comment>>(null);

  const receivedCommentId = comments.data?.find(({ id }) => id === sentCommentId)?.id;
  useEffect(() => {
    if (receivedCommentId) listRef.current?.scrollToEnd({ animated: true });
  }, [receivedCommentId]);

  return (
    <PagedList
      ref={listRef}
      // The next page holds earlier comments, so a button above the list loads it.
      query={{
        ...comments,
        data: comments.data && [...comments.data].reverse(),
        hasNextPage: false,
        isFetchingNextPage: false,
      }}
      header={
        <>
          <HiddenPostNotice post={post} />
          <PostCard
            post={post}
            now={now}
            onComment={onComment}
            onOpenMenu={() => menu.openPostMenu(post)}
          />
          <Section title={t('title')} />
          {comments.hasNextPage && (
            <Button
              variant="link"
              label={t('showEarlier')}
              isLoading={comments.isFetchingNextPage}
              onPress={comments.fetchNextPage}
            />
          )}
        </>
      }
      renderItem={(comment) => (
        <Stack gap="xxs" style={styles.comment}>
          <AuthorRow
            content={comment}
            now={now}
            avatarSize={COMMENT_AVATAR_SIZE}
            menuLabel={t('menu', { username: comment.authorUsername })}
            onOpenMenu={() => menu.openCommentMenu(comment, post)}
          />
          <Text style={styles.commentText}>{comment.text}</Text>
        </Stack>
      )}
      skeleton={<SkeletonRows count={2} />}
      empty={<EmptyState icon="chatbubbles" color="info" title={t('empty')} />}
    />
  );
}

const styles = StyleSheet.create({
  comment: { paddingVertical: spacing.md },
  commentText: { marginLeft: COMMENT_AVATAR_SIZE + spacing.md },
});
