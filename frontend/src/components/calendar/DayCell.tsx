import { type LocalDate, parseLocalDate } from '@fuelmark/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../ui';
import { colors, getTint, heights, radii, spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/format';

const DOT_SIZE = 5;
/** Seven cells must fit in one row. */
const MAX_FONT_SCALE = 1.4;

export interface CalendarProps {
  selectedDate: LocalDate;
  /** Later dates are disabled. */
  today: LocalDate;
  isDateLogged: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
}

interface DayCellProps extends CalendarProps {
  date: LocalDate;
  hasWeekday?: boolean;
}

export function DayCell({
  date,
  hasWeekday,
  selectedDate,
  today,
  isDateLogged,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const dateName = formatDate(date, 'weekdayMonthDay');
  const isSelected = date === selectedDate;
  const isLogged = isDateLogged(date);
  return (
    <Touchable
      label={isLogged ? t('calendar.logged', { date: dateName }) : dateName}
      aria-selected={isSelected}
      // After a flight west, the newest entries can be dated tomorrow.
      isDisabled={date > today && !isLogged}
      haptic="selection"
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      {hasWeekday && (
        <Text
          variant="caption"
          color={isSelected ? 'accentText' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      )}
      <Text
        variant="cardTitle"
        color={isSelected || date === today ? 'accentText' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {parseLocalDate(date).getDate()}
      </Text>
      <View style={[styles.dot, isLogged && styles.logged]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: getTint('accent') },
  dot: { width: DOT_SIZE, height: DOT_SIZE, margin: spacing.xxs, borderRadius: radii.full },
  logged: { backgroundColor: colors.accent },
});
