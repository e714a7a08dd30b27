import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, PagedList, Section, SkeletonRows, Stack, Text } from '../../components/ui';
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
  onComment: () => void;
}

/** A post above its comments. */
export function PostThread({ post, menu, onComment }: PostThreadProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'comments' });
  const now = useNow();
  const comments = useComments(post.id);
  return (
    <PagedList
      query={comments}
      header={
        <>
          <HiddenPostNotice post={post} />
          <PostCard
            post={post}
            now={now}
            onComment={onComment}
            onOpenMenu={() => menu.openPostMenu(post)}
          />
          <Section
            title={t('title')}
            trailing={post.commentCount > 1 && <Text variant="caption">{t('order')}</Text>}
          />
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
