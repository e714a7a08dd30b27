import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { durations, heights, spacing } from '../../constants/theme';
import type { FeedPost } from '../../hooks/community/useFeed';
import { useLike } from '../../hooks/community/useLike';
import { formatNumber } from '../../i18n/format';

const PULSE_SCALE = 1.3;
const PULSE_TIMING = { duration: durations.short / 2 };

interface PostActionsProps {
  post: FeedPost;
  onComment: () => void;
}

export function PostActions({ post, onComment }: PostActionsProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Row gap="lg" style={styles.actions}>
      <LikeButton post={post} />
      <Touchable
        label={t('post.comments', { username: post.authorUsername, count: post.commentCount })}
        onPress={onComment}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" size={21} />
        <Text>{formatNumber(post.commentCount)}</Text>
      </Touchable>
    </Row>
  );
}

function LikeButton({ post }: { post: FeedPost }): ReactElement {
  const { t } = useTranslation('community');
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'accentText' : 'text';

  function pulseAndToggleLike(): void {
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    toggleLike();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      label={t('post.like', { username: post.authorUsername, count: likeCount })}
      haptic="light"
      onPress={pulseAndToggleLike}
      style={styles.action}
    >
      <Animated.View style={pulseStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={23} color={color} />
      </Animated.View>
      <Text color={color}>{formatNumber(likeCount)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -spacing.md + 2 },
  action: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
  },
});
