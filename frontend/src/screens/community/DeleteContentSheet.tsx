import { deleteCommentContract, deletePostContract } from '@fuelmark/domain/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ui';
import { useHaptics } from '../../hooks/app/useHaptics';
import { useCallableMutation } from '../../hooks/data/useCallable';
import { showToast } from '../../store/toast';

interface DeleteContentSheetProps {
  targetType: 'post' | 'comment';
  targetId: string;
  onPostDeleted?: () => void;
  onClose: () => void;
}

export function DeleteContentSheet({
  targetType,
  targetId,
  onPostDeleted,
  onClose,
}: DeleteContentSheetProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'deletion' });
  const playHaptic = useHaptics();
  const deletePost = useCallableMutation(deletePostContract, { onSuccess: finishDeletion });
  const deleteComment = useCallableMutation(deleteCommentContract, { onSuccess: finishDeletion });

  function finishDeletion(): void {
    playHaptic('warning');
    showToast({ message: t(`${targetType}.done`) });
    onClose();
    if (targetType === 'post') onPostDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t(`${targetType}.title`)}
      message={t(`${targetType}.message`)}
      confirmLabel={t(`${targetType}.action`)}
      isLoading={deletePost.isPending || deleteComment.isPending}
      onConfirm={() =>
        targetType === 'post'
          ? deletePost.mutate({ postId: targetId })
          : deleteComment.mutate({ commentId: targetId })
      }
      onClose={onClose}
    />
  );
}
