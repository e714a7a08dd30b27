import { contactMessageSchema, type ContactRequest } from '@fuelmark/domain/directory';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/forms/TextPromptSheet';
import { Button, ErrorNotice, Inset, Sheet, SwitchRow, Text } from '../../../components/ui';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useSetBlockMutation } from '../../../hooks/community/useBlocks';
import { useAnswerRequestMutation } from '../../../hooks/directory/useContactRequests';
import { showToast } from '../../../store/toast';

interface AnswerSheetProps {
  request: ContactRequest;
  onClose: () => void;
}

export function ReplySheet({ request, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const playHaptic = useHaptics();
  const answer = useAnswerRequestMutation();

  function confirmReply(): void {
    playHaptic('success');
    onClose();
    showToast({ message: t('replySent') });
  }

  return (
    <TextPromptSheet
      title={t('replyTo', { username: request.senderUsername })}
      field={{ label: t('yourReply'), hint: t('replyHint') }}
      schema={contactMessageSchema}
      submitLabel={t('sendReply')}
      submission={answer}
      onSubmit={(reply) =>
        answer.mutate({ requestId: request.id, reply }, { onSuccess: confirmReply })
      }
      onClose={onClose}
    >
      <Inset>
        <Text color="secondaryText" numberOfLines={4}>
          {request.message}
        </Text>
      </Inset>
    </TextPromptSheet>
  );
}

export function DeclineSheet({ request, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const { id: requestId, senderId, senderUsername: username } = request;
  const [shouldBlock, setShouldBlock] = useState(false);
  const answer = useAnswerRequestMutation();
  const setBlock = useSetBlockMutation();

  function declineRequest(): void {
    answer.mutate({ requestId, reply: null }, { onSuccess: onClose });
  }

  function blockSenderAndDecline(): void {
    setBlock.mutate({ userId: senderId, isBlocked: true }, { onSuccess: declineRequest });
  }

  return (
    <Sheet title={t('declineTitle')} message={t('declineMessage', { username })} onClose={onClose}>
      <SwitchRow
        title={t('block', { username })}
        subtitle={t('blockHint')}
        value={shouldBlock}
        onChange={setShouldBlock}
      />
      <ErrorNotice error={answer.error} />
      <Button
        variant="danger"
        label={t('declineConfirm')}
        isLoading={answer.isPending || setBlock.isPending}
        onPress={shouldBlock ? blockSenderAndDecline : declineRequest}
      />
    </Sheet>
  );
}
