import { BUILDER_STEPS, type BuilderStep } from '@fuelmark/domain/programs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';

export function StepHeading({ step }: { step: BuilderStep }): ReactElement {
  const { t } = useTranslation('trainers');
  const stepNumber = BUILDER_STEPS.indexOf(step) + 1;
  const progressLabel = t('builder.progress', { number: stepNumber, total: BUILDER_STEPS.length });
  return (
    <Stack gap="lg" style={{ marginBottom: spacing.sm }}>
      <ProgressBar label={progressLabel} progress={stepNumber / BUILDER_STEPS.length} />
      <Stack gap="xs">
        <Text variant="label" color="accentText" aria-hidden>
          {progressLabel}
        </Text>
        <Text variant="heading" role="heading">
          {t(`builder.steps.${step}.title`)}
        </Text>
        <Text color="secondaryText">{t(`builder.steps.${step}.text`)}</Text>
      </Stack>
    </Stack>
  );
}
