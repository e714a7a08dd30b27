import {
  additiveFormSchema,
  findDuplicateAdditive,
  getAdditiveFormValues,
  getNewAdditiveId,
} from '@fuelmark/domain/moderation';
import type { FlaggedAdditive } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../../components/forms/FormFooter';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { Header, QueryScreen, RemovalButton, Screen } from '../../../components/ui';
import {
  useCurrentFlaggedListQuery,
  useRemoveAdditiveMutation,
  useSaveAdditiveMutation,
} from '../../../hooks/admin/useScoringTools';
import { useClientId } from '../../../hooks/app/useClientId';
import { useZodForm } from '../../../hooks/app/useZodForm';
import type { ScreenProps } from '../../../navigation/routes';
import { AdditiveFields } from './AdditiveFields';

export function AdditiveEditorScreen({ route }: ScreenProps<'AdminAdditiveEditor'>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'additives' });
  const { additiveId } = route.params;
  const listQuery = useCurrentFlaggedListQuery();
  const title = t(additiveId ? 'editTitle' : 'newTitle');
  return (
    <QueryScreen title={title} query={listQuery}>
      {({ additives }) => (
        <AdditiveForm title={title} additives={additives} additiveId={additiveId} />
      )}
    </QueryScreen>
  );
}

interface AdditiveFormProps {
  title: string;
  additives: FlaggedAdditive[];
  additiveId: string | null;
}

function AdditiveForm({ title, additives, additiveId }: AdditiveFormProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'additives' });
  // A removal refetches `additives` before this screen closes.
  const [stored] = useState(() => additives.find(({ id }) => id === additiveId) ?? null);
  const generatedId = useClientId();
  const { control, formState, handleSubmit, setError } = useZodForm(
    additiveFormSchema,
    getAdditiveFormValues(stored),
  );
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const saveAdditive = useSaveAdditiveMutation();
  const removal = useRemoveAdditiveMutation();

  const submitForm = handleSubmit((content) => {
    const additive = { ...content, id: additiveId ?? getNewAdditiveId(content, generatedId) };
    const others = additives.filter(({ id }) => id !== additiveId);
    const duplicate = findDuplicateAdditive(additive, others);
    if (duplicate) {
      const message = t('duplicate', { name: duplicate.name });
      return setError('name', { message }, { shouldFocus: true });
    }
    saveAdditive.mutate(additive, {
      onSuccess: () => closeForm(t('saved', { name: additive.name })),
    });
  });

  function removeAdditive({ id, name }: FlaggedAdditive): void {
    removal.mutate({ additiveId: id }, { onSuccess: () => closeForm(t('removed', { name })) });
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <FormFooter
          label={t('save')}
          fieldErrors={formState.errors}
          submission={saveAdditive}
          onSubmit={submitForm}
        />
      }
    >
      <AdditiveFields control={control} />
      {stored && (
        <RemovalButton
          label={t('remove')}
          title={t('removeTitle', { name: stored.name })}
          message={t('removeMessage')}
          isLoading={removal.isPending}
          onConfirm={() => removeAdditive(stored)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
