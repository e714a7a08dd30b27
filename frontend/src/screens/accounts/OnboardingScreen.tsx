import { profileFormSchema, toProfileForm } from '@fuelmark/domain/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PROFILE_FIELD_NAMES, ProfileField } from '../../components/forms/ProfileField';
import {
  Button,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  Toolbar,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUpdateProfileMutation, useUser } from '../../hooks/accounts/useUser';
import { useBackButton } from '../../hooks/app/useBackButton';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { useZodForm } from '../../hooks/app/useZodForm';

const STEP_ICONS = {
  birthYear: 'calendar',
  goals: 'trophy',
  restrictions: 'nutrition',
  equipment: 'barbell',
  injuries: 'bandage',
} as const;
const STEP_COUNT = PROFILE_FIELD_NAMES.length;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { control, handleSubmit, resetField, trigger } = useZodForm(
    profileFormSchema,
    toProfileForm(useUser()),
  );
  const updateProfile = useUpdateProfileMutation();
  const isCompact = useIsCompact();
  const [stepIndex, setStepIndex] = useState(0);
  const fieldName = PROFILE_FIELD_NAMES[stepIndex] ?? 'birthYear';
  const progressLabel = t('onboarding.progress', { step: stepIndex + 1, stepCount: STEP_COUNT });

  const finishOnboarding = handleSubmit((answers) =>
    updateProfile.mutate({ ...answers, isOnboarded: true }),
  );
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(showPreviousStep, stepIndex > 0);

  async function showNextStep(): Promise<void> {
    if (!(await trigger(fieldName))) return;
    if (stepIndex + 1 < STEP_COUNT) setStepIndex(stepIndex + 1);
    else await finishOnboarding();
  }

  async function skipStep(): Promise<void> {
    resetField(fieldName);
    await showNextStep();
  }

  async function skipRemainingSteps(): Promise<void> {
    if (!(await trigger(fieldName))) resetField(fieldName);
    await finishOnboarding();
  }

  return (
    <Screen
      header={
        <Toolbar>
          <Row gap="xs">
            {stepIndex > 0 && (
              <IconButton
                icon="chevron-back"
                label={t('common:back')}
                onPress={showPreviousStep}
                style={styles.backButton}
              />
            )}
            <Text variant="label" isFlexible>
              {progressLabel}
            </Text>
            <Button variant="link" label={t('onboarding.skipAll')} onPress={skipRemainingSteps} />
          </Row>
          <ProgressBar label={progressLabel} progress={(stepIndex + 1) / STEP_COUNT} />
        </Toolbar>
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            label={t('onboarding.skip')}
            onPress={skipStep}
            style={styles.skipButton}
          />
          <Button
            label={t(stepIndex + 1 < STEP_COUNT ? 'common:next' : 'onboarding.finish')}
            style={styles.nextButton}
            isLoading={updateProfile.isPending}
            onPress={showNextStep}
          />
        </Row>
      }
    >
      <Stack style={styles.question}>
        {!isCompact && <IconTile icon={STEP_ICONS[fieldName]} size={64} isRound />}
        <Text variant="title" role="heading">
          {t(`profileFields.${fieldName}.question`)}
        </Text>
        <Text color="secondaryText">{t(`profileFields.${fieldName}.explanation`)}</Text>
      </Stack>
      <ProfileField key={fieldName} control={control} name={fieldName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: -spacing.md },
  skipButton: { flex: 1 },
  nextButton: { flex: 2 },
  question: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
