import { canDeleteComment, type Comment, type FeedContent, type Post } from '@fuelmark/domain/feed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '../../components/ReportSheet';
import { ActionSheet } from '../../components/ui';
import { useSession } from '../../hooks/app/useSession';
import { useSetBlockMutation } from '../../hooks/community/useBlocks';
import { showUndoToast } from '../../store/toast';
import { DeleteContentSheet } from './DeleteContentSheet';

interface MenuState {
  step: 'actions' | 'report' | 'delete';
  targetType: 'post' | 'comment';
  content: FeedContent;
  canDelete: boolean;
}

export interface ContentMenu {
  openPostMenu: (post: Post) => void;
  openCommentMenu: (comment: Comment, post: Post) => void;
  /** Render it in the screen, outside the list's recycled cells. */
  menuSheet: ReactNode;
}

/** The menu that reports, blocks or deletes, and the sheets that follow it. */
export function useContentMenu(onPostDeleted?: () => void): ContentMenu {
  const { t } = useTranslation('community');
  const { userId } = useSession();
  const setBlock = useSetBlockMutation();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const closeMenu = (): void => setMenu(null);

  function blockAuthor({ authorId, authorUsername }: FeedContent): void {
    const unblockAuthor = (): void => setBlock.mutate({ userId: authorId, isBlocked: false });
    const offerUndo = (): void =>
      showUndoToast(t('blocks.blocked', { username: authorUsername }), unblockAuthor);
    setBlock.mutate({ userId: authorId, isBlocked: true }, { onSuccess: offerUndo });
  }

  function renderSheet(state: MenuState): ReactNode {
    const { step, targetType, content, canDelete } = state;
    const sheetProps = { targetType, targetId: content.id, onClose: closeMenu };
    if (step === 'report') return <ReportSheet {...sheetProps} />;
    if (step === 'delete') {
      return <DeleteContentSheet {...sheetProps} onPostDeleted={onPostDeleted} />;
    }
    const isOwn = content.authorId === userId;
    const username = content.authorUsername;
    return (
      <ActionSheet
        title={t(`menu.title.${targetType}`)}
        onClose={closeMenu}
        actions={[
          !isOwn && {
            label: t(`report.title.${targetType}`),
            icon: 'flag',
            onPress: () => setMenu({ ...state, step: 'report' }),
          },
          !isOwn && {
            label: t('blocks.block', { username }),
            icon: 'ban',
            onPress: () => blockAuthor(content),
          },
          canDelete && {
            label: t(`deletion.${targetType}.action`),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setMenu({ ...state, step: 'delete' }),
          },
        ]}
      />
    );
  }

  return {
    openPostMenu: (post) =>
      setMenu({
        step: 'actions',
        targetType: 'post',
        content: post,
        canDelete: post.authorId === userId,
      }),
    openCommentMenu: (comment, post) =>
      setMenu({
        step: 'actions',
        targetType: 'comment',
        content: comment,
        canDelete: canDeleteComment(userId, comment, post),
      }),
    menuSheet: menu && renderSheet(menu),
  };
}
