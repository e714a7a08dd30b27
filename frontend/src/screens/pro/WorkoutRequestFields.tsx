import { BODY_AREAS, EQUIPMENT } from '@fuelmark/domain/accounts';
import { FINISHES, INTENSITIES, type WorkoutRequest } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Section, SegmentedControl, Text } from '../../components/ui';
import { MinutesCard } from './MinutesCard';

interface WorkoutRequestFieldsProps {
  request: WorkoutRequest;
  onChange: (changes: Partial<WorkoutRequest>) => void;
}

export function WorkoutRequestFields({
  request,
  onChange,
}: WorkoutRequestFieldsProps): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const isBodyweightOnly = request.equipment.length === 0;
  return (
    <>
      <MinutesCard value={request.minutes} onChange={(minutes) => onChange({ minutes })} />
      <Section
        title={t('generate.equipment')}
        trailing={
          isBodyweightOnly && (
            <Text variant="small" color="secondaryText">
              {t('workout.bodyweight')}
            </Text>
          )
        }
      >
        <ChipGroup
          options={EQUIPMENT}
          getLabel={(option) => t(`common:equipment.${option}`)}
          value={request.equipment}
          onChange={(equipment) => onChange({ equipment })}
        />
      </Section>
      <Section title={t('generate.soreAreas')}>
        <ChipGroup
          options={BODY_AREAS}
          getLabel={(option) => t(`common:bodyAreas.${option}`)}
          value={request.soreAreas}
          onChange={(soreAreas) => onChange({ soreAreas })}
        />
      </Section>
      <Section title={t('generate.finish')}>
        <SegmentedControl
          options={FINISHES}
          getLabel={(option) => t(`generate.finishes.${option}`)}
          value={request.finish}
          onChange={(finish) => onChange({ finish })}
        />
      </Section>
      <Section title={t('generate.intensity')}>
        <SegmentedControl
          options={INTENSITIES}
          getLabel={(option) => t(`generate.intensities.${option}`)}
          value={request.intensity}
          onChange={(intensity) => onChange({ intensity })}
        />
      </Section>
    </>
  );
}
