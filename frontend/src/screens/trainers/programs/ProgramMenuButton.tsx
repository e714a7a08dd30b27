import type { ProgramContent } from '@fuelmark/domain/programs';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet, IconButton } from '../../../components/ui';
import { useProgramDraft } from '../../../hooks/trainers/useProgramDrafts';
import { useDeleteProgramMutation } from '../../../hooks/trainers/usePrograms';
import { useAppNavigation } from '../../../navigation/routes';
import { useCloseWithToast } from '../../../hooks/app/useCloseWithToast';

export function ProgramMenuButton({ program }: { program: ProgramContent }): ReactElement {
  const { t } = useTranslation(['trainers', 'common']);
  const { id, name } = program;
  const navigation = useAppNavigation();
  const closeWithToast = useCloseWithToast();
  const deleteProgram = useDeleteProgramMutation();
  const { storeDraft } = useProgramDraft(id);
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);

  const openBuilder = (content: ProgramContent): void =>
    navigation.navigate('ProgramBuilder', { initialDraft: { program: content, step: 'name' } });

  function finishDeletion(): void {
    storeDraft(null);
    setSheet(null);
    closeWithToast(t('programs.deleted'), 'warning');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('programs.options')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={name}
          actions={[
            {
              label: t('common:edit'),
              icon: 'create-outline',
              onPress: () => openBuilder(program),
            },
            {
              label: t('programs.duplicate'),
              icon: 'copy-outline',
              onPress: () =>
                openBuilder({
                  ...program,
                  id: randomUUID(),
                  name: t('programs.copyName', { name }),
                }),
            },
            {
              label: t('common:delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('programs.deleteTitle', { name })}
          message={t('programs.deleteMessage')}
          confirmLabel={t('programs.deleteConfirm')}
          isLoading={deleteProgram.isPending}
          onConfirm={() => deleteProgram.mutate({ programId: id }, { onSuccess: finishDeletion })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
