import type { LocalDate } from '@fuelmark/domain/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthCalendar } from './MonthCalendar';
import { Icon, Sheet, Stack, Text, Touchable } from '../ui';
import { colors, heights, radii, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/app/useClock';
import { formatRelativeDate } from '../../i18n/format';

interface DateFieldProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({ date, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatRelativeDate(date, today);
  return (
    <Stack style={styles.field}>
      <Text variant="label" aria-hidden>
        {t('calendar.date')}
      </Text>
      <Touchable
        label={t('calendar.dateLabel', { date: dateText })}
        onPress={() => setIsOpen(true)}
        style={styles.frame}
      >
        <Text variant="row" isFlexible>
          {dateText}
        </Text>
        <Icon name="calendar-outline" color="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('calendar.date')} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            selectedDate={date}
            today={today}
            isDateLogged={() => false}
            onSelect={(selectedDate) => {
              onChange(selectedDate);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
  frame: {
    minHeight: heights.input,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
});
