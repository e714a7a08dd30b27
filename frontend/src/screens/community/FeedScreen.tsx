import { FEED_WINDOW_MS } from '@fuelmark/domain/feed';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FixedScreen,
  OfflineNotice,
  OfflineState,
  PagedList,
  PillButton,
  TabHeader,
  Toolbar,
} from '../../components/ui';
import { useNow } from '../../hooks/app/useClock';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { type FeedPost, useFeed, useOwnHiddenPosts } from '../../hooks/community/useFeed';
import { useAppNavigation } from '../../navigation/routes';
import { ComposeCard } from './ComposeCard';
import { HiddenPostNotice } from './HiddenPostNotice';
import { NewPostsButton } from './NewPostsButton';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { useContentMenu } from './useContentMenu';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const feed = useFeed();
  const hiddenPosts = useOwnHiddenPosts();
  const { openPostMenu, menuSheet } = useContentMenu();
  const listRef = useRef<FlashListRef<FeedPost>>(null);
  useScrollToTop(listRef);

  // A listener keeps the window that it started with, however long the screen stays open.
  const posts = feed.data?.filter(({ createdAt }) => createdAt > now - FEED_WINDOW_MS);
  const openPost = (postId: string): void => navigation.navigate('PostDetail', { postId });

  function showNewPosts(): void {
    feed.showNewPosts();
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  const directoryButton = (
    <PillButton
      icon="compass-outline"
      label={t('feed.findTrainer')}
      onPress={() => navigation.navigate('Directory')}
    />
  );
  return (
    <FixedScreen header={<TabHeader title={t('common:tabs.Feed')} trailing={directoryButton} />}>
      {!isOnline && Boolean(posts?.length) && (
        <Toolbar>
          <OfflineNotice />
        </Toolbar>
      )}
      <PagedList
        ref={listRef}
        layout="cards"
        query={{ ...feed, data: posts, error: isOnline ? feed.error : null }}
        header={
          <>
            <ComposeCard />
            {hiddenPosts.map((post) => (
              <HiddenPostNotice key={post.id} post={post} onView={() => openPost(post.id)} />
            ))}
          </>
        }
        renderItem={(post) => (
          <PostCard
            post={post}
            now={now}
            onOpen={() => openPost(post.id)}
            onComment={() => openPost(post.id)}
            onOpenMenu={() => openPostMenu(post)}
          />
        )}
        skeleton={<PostSkeleton count={3} />}
        empty={
          isOnline ? (
            <EmptyState
              icon="people"
              title={t('feed.emptyTitle')}
              message={t('feed.emptyMessage')}
            />
          ) : (
            <OfflineState />
          )
        }
      />
      {isOnline && feed.newPosts.length > 0 && <NewPostsButton onPress={showNewPosts} />}
      {menuSheet}
    </FixedScreen>
  );
}
