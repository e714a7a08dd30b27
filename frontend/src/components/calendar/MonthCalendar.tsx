import {
  addLocalDays,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  listLocalDates,
  type LocalDate,
} from '@fuelmark/domain/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Stack, Text } from '../ui';
import { heights } from '../../constants/theme';
import { formatDate } from '../../i18n/format';
import { type CalendarProps, DayCell } from './DayCell';

const MAX_WEEK_COUNT = 6;

interface MonthCalendarProps extends CalendarProps {
  onMonthChange?: (monthStart: LocalDate) => void;
}

/** A month with a dot on each logged date, which the system's date picker cannot show. */
export function MonthCalendar({ onMonthChange, ...props }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(props.selectedDate));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const firstWeekStart = getWeekStart(monthStart);
  const weekStarts = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    addLocalDays(firstWeekStart, index * DAYS_PER_WEEK),
  ).filter((weekStart) => weekStart < nextMonthStart);

  function showMonth(start: LocalDate): void {
    setMonthStart(start);
    onMonthChange?.(start);
  }

  return (
    <Stack gap="xxs">
      <Row>
        <IconButton
          icon="chevron-back"
          variant="muted"
          label={t('calendar.previousMonth')}
          onPress={() => showMonth(getMonthStart(monthStart, -1))}
        />
        <Text variant="cardTitle" align="center" aria-live="polite" isFlexible>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="muted"
          label={t('calendar.nextMonth')}
          isDisabled={nextMonthStart > props.today}
          onPress={() => showMonth(nextMonthStart)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {listLocalDates(firstWeekStart, DAYS_PER_WEEK).map((date) => (
          <Text key={date} variant="caption" align="center" isFlexible>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      <Stack gap="none" justify="space-around" style={styles.weeks}>
        {weekStarts.map((weekStart) => (
          <Row key={weekStart} gap="none">
            {listLocalDates(weekStart, DAYS_PER_WEEK).map((date) =>
              date >= monthStart && date < nextMonthStart ? (
                <DayCell key={date} date={date} {...props} />
              ) : (
                <Stack key={date} isFlexible />
              ),
            )}
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

// One height for every month keeps the arrows under the thumb.
const styles = StyleSheet.create({ weeks: { minHeight: MAX_WEEK_COUNT * heights.touchTarget } });
