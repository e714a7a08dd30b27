import { addLocalDays, getMonthStart, type LocalDate } from '@fuelmark/domain/dates';
import { getPeriodTotals } from '@fuelmark/domain/workoutProgress';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { SyncNotice } from '../../../components/SyncNotice';
import {
  Button,
  Card,
  Divider,
  ErrorNotice,
  Header,
  QueryView,
  Screen,
  Section,
  SkeletonCards,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks/app/useClock';
import { useExerciseSummaries } from '../../../hooks/workouts/useExerciseSummaries';
import { useWorkoutLogsBetween } from '../../../hooks/workouts/useWorkoutLogs';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { PeriodStats } from '../PeriodStats';
import { HistoryCard } from './HistoryCard';

function getMonthEnd(date: LocalDate): LocalDate {
  return addLocalDays(getMonthStart(date, 1), -1);
}

export function WorkoutCalendarScreen({
  navigation,
}: ScreenProps<'WorkoutCalendar'>): ReactElement {
  const { t } = useTranslation('workouts');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const monthQuery = useWorkoutLogsBetween(getMonthStart(selectedDate), getMonthEnd(selectedDate));
  const summaries = useExerciseSummaries();
  const monthLogs = monthQuery.data ?? [];
  const dayLogs = monthLogs.filter(({ date }) => date === selectedDate);
  return (
    <Screen
      header={<Header title={t('calendar.title')} />}
      onRefresh={monthQuery.refetch}
      footer={
        <Button
          icon="add"
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('LogWorkout', { date: selectedDate })}
        />
      }
    >
      <SyncNotice />
      <Card gap="sm" style={{ padding: spacing.sm }}>
        <MonthCalendar
          selectedDate={selectedDate}
          today={today}
          isDateLogged={(date) => monthLogs.some((log) => log.date === date)}
          onSelect={setSelectedDate}
          onMonthChange={(start) => setSelectedDate(start === getMonthStart(today) ? today : start)}
        />
        <Divider />
        <PeriodStats totals={getPeriodTotals(monthLogs)} />
      </Card>
      <Section title={formatDate(selectedDate, 'weekdayMonthDay')} />
      <QueryView query={monthQuery} skeleton={<SkeletonCards heights={[144]} />}>
        {() => (
          <>
            {dayLogs.map((log) => (
              <HistoryCard key={log.id} log={log} summaries={summaries} today={today} />
            ))}
            {dayLogs.length === 0 && <Text color="secondaryText">{t('calendar.empty')}</Text>}
            <ErrorNotice error={monthQuery.error} onRetry={monthQuery.refetch} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
