import type { LocalDate } from '@fuelmark/domain/dates';
import { countStreakDays, getDayTotals, includesDate } from '@fuelmark/domain/meals';
import { UNKNOWN_MACROS } from '@fuelmark/domain/nutrition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { CalendarProps } from '../../components/calendar/DayCell';
import { SyncNotice } from '../../components/SyncNotice';
import { EmptyState, ErrorNotice, QueryView, Screen, SkeletonRows } from '../../components/ui';
import { useToday } from '../../hooks/app/useClock';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useStepImport } from '../../hooks/health/useStepImport';
import { useDayLog } from '../../hooks/meals/useDayLog';
import { useTargets } from '../../hooks/meals/useTargets';
import { ConnectHealthCard } from './today/ConnectHealthCard';
import { DayActions, DayLinks } from './today/DayActions';
import { DayHeader } from './today/DayHeader';
import { DayMeals } from './today/DayMeals';
import { DayStats } from './today/DayStats';
import { MacroSummary } from './today/MacroSummary';
import { ProcessingCard } from './today/ProcessingCard';
import { WeekStrip } from './today/WeekStrip';

/** On a shorter screen, in units of the text scale, "Log meal" moves up to stay in view. */
const MIN_REGULAR_HEIGHT = 820;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation('meals');
  const today = useToday();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height / fontScale < MIN_REGULAR_HEIGHT;
  // null follows the clock, so that the screen moves to the new date at midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const selectDate = (nextDate: LocalDate): void =>
    setPastDate(nextDate === today ? null : nextDate);

  const { entriesQuery, previousDayEntries, loggedDates } = useDayLog(date);
  const targets = useTargets(date);
  useStepImport();

  const entries = entriesQuery.data;
  const hasNoMeals = entries?.length === 0 && previousDayEntries.length === 0;
  const calendarProps: CalendarProps = {
    selectedDate: date,
    today,
    isDateLogged: (day: LocalDate) => includesDate(loggedDates, day),
    onSelect: selectDate,
  };
  return (
    <Screen
      header={<DayHeader {...calendarProps} streakDayCount={countStreakDays(loggedDates, today)} />}
      onRefresh={entriesQuery.refetch}
    >
      <SyncNotice />
      <WeekStrip {...calendarProps} />
      <MacroSummary
        macros={entries ? getDayTotals(entries).macros : UNKNOWN_MACROS}
        targets={targets}
      />
      {isShortScreen && <DayActions date={date} />}
      <DayStats date={date} entries={entries} />
      {/* Nothing above the actions changes height when the day loads, so a tap cannot miss. */}
      {!isShortScreen && <DayActions date={date} />}
      {hasNoMeals && (
        <EmptyState
          icon="restaurant-outline"
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
        />
      )}
      <ConnectHealthCard date={date} />
      {entries && isOnline && (
        <ErrorNotice error={entriesQuery.error} onRetry={entriesQuery.refetch} />
      )}
      {!hasNoMeals && (
        <QueryView query={entriesQuery} skeleton={<SkeletonRows count={3} />}>
          {(dayEntries) => (
            <>
              <DayMeals
                date={date}
                entries={dayEntries}
                previousDayEntries={previousDayEntries}
                loggedDates={loggedDates}
              />
              <ProcessingCard entries={dayEntries} />
            </>
          )}
        </QueryView>
      )}
      <DayLinks />
    </Screen>
  );
}
