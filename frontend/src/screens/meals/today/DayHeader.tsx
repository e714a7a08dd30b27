import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarProps } from '../../../components/calendar/DayCell';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { ProfileButton } from '../../../components/ProfileButton';
import {
  Badge,
  Button,
  Icon,
  MaxFontScaleContext,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../components/ui';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { formatDate, formatRelativeDate } from '../../../i18n/format';

export function DayHeader({
  streakDayCount,
  ...calendarProps
}: CalendarProps & { streakDayCount: number }): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isCompact = useIsCompact();
  const { selectedDate, today, onSelect } = calendarProps;
  const dateName = formatDate(selectedDate, 'weekdayMonthDay');
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <Touchable
        label={t('today.chooseDay')}
        aria-valuetext={dateName}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.title}
      >
        <Text variant="caption" maxFontSizeMultiplier={1.5}>
          {dateName}
        </Text>
        <Row gap="xs">
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatRelativeDate(selectedDate, today)}
          </Text>
          <Icon name="chevron-down" size={18} color="secondaryText" />
        </Row>
      </Touchable>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Row gap="sm">
          {selectedDate === today ? (
            streakDayCount > 0 && (
              <Badge
                icon="flame"
                color="accentText"
                label={t(isCompact ? 'today.shortStreak' : 'today.streak', {
                  count: streakDayCount,
                })}
              />
            )
          ) : (
            <Button
              variant="link"
              label={t('common:time.today')}
              accessibilityLabel={t('today.backToToday')}
              onPress={() => onSelect(today)}
            />
          )}
          <ProfileButton />
        </Row>
      </MaxFontScaleContext>
      {isCalendarOpen && (
        <Sheet title={t('today.chooseDay')} onClose={() => setIsCalendarOpen(false)}>
          <MonthCalendar
            {...calendarProps}
            onSelect={(date) => {
              setIsCalendarOpen(false);
              onSelect(date);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs + 2 },
  title: { flexShrink: 1 },
});
