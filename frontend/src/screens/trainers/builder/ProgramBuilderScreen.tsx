import {
  BUILDER_STEPS,
  type BuilderStep,
  findStepError,
  MAX_PROGRAM_NAME_LENGTH,
} from '@fuelmark/domain/programs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldError,
  Header,
  IconButton,
  Row,
  Screen,
  Stack,
  TextField,
} from '../../../components/ui';
import { useBackButton } from '../../../hooks/app/useBackButton';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useSaveProgramMutation } from '../../../hooks/trainers/usePrograms';
import { getValidationMessage } from '../../../i18n/messages';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../store/toast';
import { ProgramOverview } from '../programs/ProgramOverview';
import { StepHeading } from './StepHeading';
import { useProgramEditor } from './useProgramEditor';
import { WeeksStep } from './WeeksStep';
import { WorkoutsStep } from './WorkoutsStep';

export function ProgramBuilderScreen({
  navigation,
  route,
}: ScreenProps<'ProgramBuilder'>): ReactElement {
  const { t } = useTranslation(['trainers', 'common']);
  const playHaptic = useHaptics();
  const saveProgram = useSaveProgramMutation();
  const editor = useProgramEditor(route.params.initialDraft);
  const { program, step } = editor;
  const [isErrorShown, setIsErrorShown] = useState(false);
  const error = isErrorShown ? getValidationMessage(findStepError(editor) ?? undefined) : undefined;
  const previousStep = BUILDER_STEPS[BUILDER_STEPS.indexOf(step) - 1];
  const nextStep = BUILDER_STEPS[BUILDER_STEPS.indexOf(step) + 1];

  function showStep(targetStep: BuilderStep): void {
    setIsErrorShown(false);
    editor.setStep(targetStep);
  }

  function openSavedProgram(): void {
    editor.removeDraft();
    playHaptic('success');
    showToast({ message: t('builder.saved') });
    navigation.popTo('Program', { programId: program.id });
  }

  function submitStep(): void {
    if (findStepError(editor)) setIsErrorShown(true);
    else if (nextStep) showStep(nextStep);
    else saveProgram.mutate(program, { onSuccess: openSavedProgram });
  }

  function closeBuilder(): void {
    if (editor.isStored) showToast({ message: t('builder.draftKept') });
    navigation.goBack();
  }

  function discardDraft(): void {
    editor.removeDraft();
    editor.offerUndo(t('builder.discarded'));
    navigation.goBack();
  }

  useBackButton(() => (previousStep ? showStep(previousStep) : closeBuilder()), useIsFocused());

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={step}
      header={
        <Header
          title={t('builder.title')}
          backAction="close"
          onBack={closeBuilder}
          trailing={
            editor.isStored && (
              <IconButton
                icon="trash-outline"
                variant="muted"
                label={t('builder.discard')}
                isDisabled={saveProgram.isPending}
                onPress={discardDraft}
              />
            )
          }
        />
      }
      footer={
        <Stack gap="sm">
          {error && step !== 'name' ? <FieldError message={error} /> : null}
          <Row gap="sm">
            {previousStep && (
              <Button
                variant="secondary"
                label={t('common:back')}
                isDisabled={saveProgram.isPending}
                onPress={() => showStep(previousStep)}
                style={{ flexGrow: 1 }}
              />
            )}
            <Button
              label={nextStep ? t('common:next') : t('builder.save')}
              isLoading={saveProgram.isPending}
              onPress={submitStep}
              style={{ flex: 5 }}
            />
          </Row>
        </Stack>
      }
    >
      <StepHeading step={step} />
      {step === 'name' && (
        <TextField
          label={t('builder.name')}
          placeholder={t('builder.nameExample')}
          value={program.name}
          onChangeText={(name) => editor.setProgram({ ...program, name })}
          error={error}
          maxLength={MAX_PROGRAM_NAME_LENGTH}
          autoFocus={program.name === ''}
          returnKeyType="next"
          onSubmitEditing={submitStep}
        />
      )}
      {step === 'workouts' && <WorkoutsStep editor={editor} />}
      {step === 'weeks' && <WeeksStep editor={editor} />}
      {step === 'review' && <ProgramOverview program={program} />}
    </Screen>
  );
}
