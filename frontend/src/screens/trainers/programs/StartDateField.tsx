import { listLocalDates, type LocalDate } from '@fuelmark/domain/dates';
import type { Schedule } from '@fuelmark/domain/programs';
import { MAX_START_DELAY_DAYS } from '@fuelmark/domain/trainers';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, Section, Text } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { formatDate } from '../../../i18n/format';
import { formatScheduleRange } from '../../../i18n/formatProgram';

interface StartDateFieldProps extends Schedule {
  onChange: (startDate: LocalDate) => void;
}

// Memoized: formatting this many dates on each selection of a client is slow on Hermes.
export const StartDateField = memo(function StartDateField({
  onChange,
  ...schedule
}: StartDateFieldProps): ReactElement {
  const { t } = useTranslation(['trainers', 'common']);
  const today = useToday();
  return (
    <Section title={t('assign.startDate')}>
      <ChipBar
        options={listLocalDates(today, MAX_START_DELAY_DAYS + 1)}
        getLabel={(date) =>
          date === today
            ? t('common:time.today')
            : `${formatDate(date, 'weekdayShort')}, ${formatDate(date, 'monthDay')}`
        }
        value={schedule.startDate}
        onChange={onChange}
      />
      <Text variant="caption">
        {t('assign.runs', {
          range: formatScheduleRange(schedule),
          weekday: formatDate(schedule.startDate, 'weekday'),
        })}
      </Text>
    </Section>
  );
});
