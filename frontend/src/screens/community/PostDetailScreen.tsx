import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmptyState, FixedScreen, Header, QueryView, Toolbar } from '../../components/ui';
import { usePost } from '../../hooks/community/usePost';
import type { ScreenProps } from '../../navigation/routes';
import { CommentForm } from './CommentForm';
import { PostSkeleton } from './PostSkeleton';
import { PostThread } from './PostThread';
import { useContentMenu } from './useContentMenu';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'post' });
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const returnToFeed = (): void => navigation.popTo('Tabs', { screen: 'Feed' });
  const menu = useContentMenu(returnToFeed);
  const isVisible = postQuery.data?.status === 'visible';

  return (
    <FixedScreen
      header={<Header title={t('title')} />}
      footer={
        isVisible && <CommentForm postId={postId} inputRef={inputRef} onSent={setSentCommentId} />
      }
    >
      {postQuery.data ? (
        <PostThread
          post={postQuery.data}
          menu={menu}
          sentCommentId={sentCommentId}
          onComment={() => inputRef.current?.focus()}
        />
      ) : (
        <Toolbar>
          <QueryView query={postQuery} skeleton={<PostSkeleton count={1} />}>
            {() => (
              <EmptyState
                icon="eye-off-outline"
                color="silver"
                title={t('unavailableTitle')}
                message={t('unavailableMessage')}
                action={{ label: t('backToFeed'), onPress: returnToFeed }}
              />
            )}
          </QueryView>
        </Toolbar>
      )}
      {menu.menuSheet}
    </FixedScreen>
  );
}
