import { createCommentContract, MAX_FEED_TEXT_LENGTH } from '@fuelmark/domain/feed';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { IconButton, TextField } from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { radii } from '../../constants/theme';
import { useUser } from '../../hooks/accounts/useUser';
import { useHaptics } from '../../hooks/app/useHaptics';
import { INLINE_ERROR } from '../../hooks/data/createQueryClient';
import { useCallableMutation } from '../../hooks/data/useCallable';
import { getErrorMessage } from '../../i18n/messages';
import { SuspensionNotice } from './SuspensionNotice';

const MIN_LENGTH_FOR_COUNTER = 400;

interface CommentFormProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}

function createDraft(): { id: string; text: string } {
  return { id: randomUUID(), text: '' };
}

export function CommentForm({ postId, inputRef, onSent }: CommentFormProps): ReactElement {
  const { t } = useTranslation('community');
  const { isSuspended } = useUser();
  const playHaptic = useHaptics();
  const [{ id, text }, setDraft] = useState(createDraft);
  const hasText = text.trim() !== '';
  const { discardSheet } = useDiscardGuard(hasText);
  const createComment = useCallableMutation(createCommentContract, {
    meta: INLINE_ERROR,
    onSuccess: () => {
      playHaptic('success');
      setDraft(createDraft());
      Keyboard.dismiss();
      onSent(id);
    },
  });

  function changeText(nextText: string): void {
    createComment.reset();
    setDraft({ id, text: nextText });
  }

  if (isSuspended) return <SuspensionNotice />;
  const counter = t('characterCount', { length: text.length, limit: MAX_FEED_TEXT_LENGTH });
  return (
    <>
      <TextField
        ref={inputRef}
        label={t('comments.add')}
        isLabelHidden
        placeholder={t('comments.add')}
        multiline
        maxLength={MAX_FEED_TEXT_LENGTH}
        readOnly={createComment.isPending}
        value={text}
        onChangeText={changeText}
        hint={text.length >= MIN_LENGTH_FOR_COUNTER ? counter : undefined}
        error={createComment.error ? getErrorMessage(createComment.error) : undefined}
        style={styles.input}
        trailing={
          <IconButton
            icon="arrow-up"
            variant={hasText ? 'accent' : 'muted'}
            label={t('comments.send')}
            isDisabled={!hasText}
            isLoading={createComment.isPending}
            onPress={() => createComment.mutate({ id, postId, text })}
            style={styles.sendButton}
          />
        }
      />
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 0, maxHeight: 120 },
  sendButton: { borderRadius: radii.input - 2 },
});
