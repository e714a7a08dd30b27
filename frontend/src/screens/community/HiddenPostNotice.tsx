import type { Post } from '@fuelmark/domain/feed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';

/** Tells the author why `post` is hidden. Renders nothing for a visible post. */
export function HiddenPostNotice({ post, onView }: { post: Post; onView?: () => void }): ReactNode {
  const { t } = useTranslation('community');
  if (!post.hiddenReason) return null;
  return (
    <Notice
      icon="eye-off"
      color="warning"
      message={t('post.hidden', { reason: t(`reasons.${post.hiddenReason}`) })}
      action={onView && { label: t('post.view'), onPress: onView }}
    />
  );
}
