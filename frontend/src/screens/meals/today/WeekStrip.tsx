import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  listLocalDates,
} from '@fuelmark/domain/dates';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { type CalendarProps, DayCell } from '../../../components/calendar/DayCell';
import { Row } from '../../../components/ui';
import { spacing } from '../../../constants/theme';

/** How far the strip pages back from the selected week. */
const EARLIER_WEEK_COUNT = 52;

/** One week a page. The list is inverted, so index 0 is the current week, on the right. */
export function WeekStrip(props: CalendarProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<number>>(null);
  const currentWeekStart = getWeekStart(props.today);
  const selectedIndex = Math.max(
    0,
    countDaysBetween(getWeekStart(props.selectedDate), currentWeekStart) / DAYS_PER_WEEK,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      inverted
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={Array.from({ length: selectedIndex + EARLIER_WEEK_COUNT }, (_, index) => index)}
      keyExtractor={String}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      style={styles.strip}
      renderItem={({ item: weekIndex }) => (
        <Row gap="none" style={[styles.week, { width }]}>
          {listLocalDates(
            addLocalDays(currentWeekStart, -weekIndex * DAYS_PER_WEEK),
            DAYS_PER_WEEK,
          ).map((date) => (
            <DayCell key={date} date={date} hasWeekday {...props} />
          ))}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  week: { paddingHorizontal: spacing.lg },
});
