import { feedTextSchema, MAX_FEED_TEXT_LENGTH } from '@fuelmark/domain/feed';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PhotoField } from '../../components/forms/PhotoField';
import { Button, ErrorNotice, FormTextField, Header, Screen, Text } from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useToday } from '../../hooks/app/useClock';
import { useHaptics } from '../../hooks/app/useHaptics';
import { useServerFieldErrors } from '../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useCreatePostMutation } from '../../hooks/community/useCreatePost';
import type { Photo } from '../../hooks/media/usePhotos';
import { useWorkoutLogsOn } from '../../hooks/workouts/useWorkoutLogs';
import type { ScreenProps } from '../../navigation/routes';
import { LinkedWorkoutField } from './LinkedWorkoutField';

const formSchema = z.object({ text: feedTextSchema });

export function ComposePostScreen({ navigation }: ScreenProps<'ComposePost'>): ReactElement {
  const { t } = useTranslation('community');
  const playHaptic = useHaptics();
  const logs = useWorkoutLogsOn(useToday()).data ?? [];
  const [workoutLogId, setWorkoutLogId] = useState(logs[0]?.id ?? null);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const { control, handleSubmit, setError } = useZodForm(formSchema, { text: '' });
  const textLength = useWatch({ control, name: 'text' }).trim().length;
  const hasInput = textLength > 0 || photo !== null;
  const { discardSheet, allowExit } = useDiscardGuard(hasInput);
  const createPost = useCreatePostMutation();
  const formError = useServerFieldErrors(setError, createPost.error, {
    textHasLink: 'text',
    textHasDiscountCode: 'text',
    textHasSlur: 'text',
  });

  function returnToFeed(): void {
    playHaptic('success');
    allowExit();
    navigation.popTo('Tabs', { screen: 'Feed' });
  }

  const submitForm = handleSubmit(({ text }) =>
    createPost.mutate({ text, photo, workoutLogId }, { onSuccess: returnToFeed }),
  );

  return (
    <Screen
      header={<Header title={t('compose.title')} backAction="close" />}
      footer={
        <>
          <ErrorNotice error={formError} />
          <Button
            label={t('compose.submit')}
            isDisabled={!hasInput && !workoutLogId}
            isLoading={createPost.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('compose.text')}
        placeholder={t('compose.placeholder')}
        hint={t('characterCount', { length: textLength, limit: MAX_FEED_TEXT_LENGTH })}
        multiline
        autoFocus
      />
      <PhotoField label={t('compose.addPhoto')} kind="picture" value={photo} onChange={setPhoto} />
      <LinkedWorkoutField logs={logs} value={workoutLogId} onChange={setWorkoutLogId} />
      <Text variant="caption">{t('compose.rules')}</Text>
      {discardSheet}
    </Screen>
  );
}
