import type { Sharing } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ListCard,
  ListRow,
  RowIcon,
  Section,
  SwitchRow,
  Text,
} from '../../../components/ui';

interface SharingSectionProps {
  trainerUsername: string;
  sharing: Sharing;
  footnote: string;
  isDisabled: boolean;
  onChange: (sharing: Sharing) => void;
}

export function SharingSection({
  trainerUsername,
  sharing,
  footnote,
  isDisabled,
  onChange,
}: SharingSectionProps): ReactElement {
  const { t } = useTranslation('trainers');
  return (
    <Section title={t('sharing.title', { username: trainerUsername })}>
      <ListCard>
        <ListRow
          title={t('sharing.workouts')}
          subtitle={t('sharing.workoutsHint')}
          leading={<RowIcon icon="barbell" color="accentText" />}
          detail={<Badge label={t('sharing.always')} />}
        />
        <SwitchRow
          title={t('sharing.meals')}
          subtitle={t('sharing.mealsHint')}
          leading={<RowIcon icon="restaurant" color="success" />}
          value={sharing.includesMeals}
          isDisabled={isDisabled}
          onChange={(includesMeals) => onChange({ ...sharing, includesMeals })}
        />
        <SwitchRow
          title={t('sharing.steps')}
          subtitle={t('sharing.stepsHint')}
          leading={<RowIcon icon="footsteps" color="info" />}
          value={sharing.includesSteps}
          isDisabled={isDisabled}
          onChange={(includesSteps) => onChange({ ...sharing, includesSteps })}
        />
      </ListCard>
      <Text variant="caption">{footnote}</Text>
    </Section>
  );
}
