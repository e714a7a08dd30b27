import type { LocalDate } from '@fuelmark/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, LinkRow, ListCard } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';

export function DayActions({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  return (
    <ButtonRow weights={[3, 2]}>
      <Button
        icon="add"
        label={t('logMeal')}
        onPress={() => navigation.navigate('LogMeal', { date })}
      />
      <Button
        variant="secondary"
        icon="restaurant-outline"
        label={t('mealPlan')}
        onPress={() => navigation.navigate('MealPlan')}
      />
    </ButtonRow>
  );
}

export function DayLinks(): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <LinkRow
        title={t('trends.title')}
        subtitle={t('trends.hint')}
        icon="stats-chart"
        color="info"
        onPress={() => navigation.navigate('Trends')}
      />
      <LinkRow
        title={t('targets.title')}
        subtitle={t('targets.linkHint')}
        icon="speedometer"
        color="accentText"
        onPress={() => navigation.navigate('Targets')}
      />
    </ListCard>
  );
}
