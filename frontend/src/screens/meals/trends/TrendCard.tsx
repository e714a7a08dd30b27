import { DAYS_PER_WEEK, type LocalDate } from '@fuelmark/domain/dates';
import { getDailyAverage, type TrendDay, type TrendMetric } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { Card, Row, Stack, Text } from '../../../components/ui';
import { formatDate, formatGrams, formatNumber } from '../../../i18n/format';
import { formatKcal } from '../../../i18n/formatMeals';

const formatCount = (count: number | null): string => formatNumber(count, 1);

const METRIC_STYLES = {
  kcal: { nameKey: 'common:macros.kcal', color: 'accent', formatValue: formatKcal },
  protein: { nameKey: 'common:macros.protein', color: 'protein', formatValue: formatGrams },
  carbs: { nameKey: 'common:macros.carbs', color: 'carbs', formatValue: formatGrams },
  fat: { nameKey: 'common:macros.fat', color: 'fat', formatValue: formatGrams },
  fiber: { nameKey: 'common:macros.fiber', color: 'fiber', formatValue: formatGrams },
  additiveCount: { nameKey: 'additives.label', color: 'info', formatValue: formatCount },
  flagCount: { nameKey: 'additives.flagged', color: 'danger', formatValue: formatCount },
} as const;

/** With more than a week of bars, one a week has an axis label. This offset keeps them off the edges. */
const LABELED_DAY_OFFSET = 4;

type LabeledDay = TrendDay & { dateName: string; axisLabel: string | undefined };

/** Formats each date once for all charts. */
export function labelDays(days: readonly TrendDay[]): LabeledDay[] {
  return days.map((day, index) => {
    const dateName = formatDate(day.date, 'monthDay');
    const weeklyLabel = index % DAYS_PER_WEEK === LABELED_DAY_OFFSET ? dateName : undefined;
    return {
      ...day,
      dateName,
      axisLabel: days.length > DAYS_PER_WEEK ? weeklyLabel : formatDate(day.date, 'weekdayShort'),
    };
  });
}

interface TrendCardProps {
  metric: TrendMetric;
  days: readonly LabeledDay[];
  today: LocalDate;
  targets: Partial<Record<TrendMetric, number>>;
}

export function TrendCard({ metric, days, today, targets }: TrendCardProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const { nameKey, color, formatValue } = METRIC_STYLES[metric];
  const name = t(nameKey);
  const target = targets[metric];
  return (
    <Card>
      <Stack accessible gap="xxs">
        <Row justify="space-between" isWrapping>
          <Text variant="label">{name}</Text>
          {target !== undefined && (
            <Text variant="caption">{t('trends.target', { value: formatValue(target) })}</Text>
          )}
        </Row>
        <Row gap="sm" align="baseline" isWrapping>
          <Text variant="figure">{formatValue(getDailyAverage(days, metric, today))}</Text>
          <Text variant="caption">{t('trends.average')}</Text>
        </Row>
      </Stack>
      <Stack gap="none">
        <BarChart
          color={color}
          height={metric === 'kcal' ? 112 : 56}
          referenceValue={target}
          bars={days.map(({ date, dateName, axisLabel, [metric]: value }) => ({
            id: date,
            value: value ?? 0,
            axisLabel,
            isHighlighted: date !== today,
            accessibilityLabel: t('trends.bar', {
              name,
              date: dateName,
              value: value === null ? t('trends.notLogged') : formatValue(value),
            }),
          }))}
        />
        {days.length <= DAYS_PER_WEEK && <DayValues days={days} metric={metric} />}
      </Stack>
    </Card>
  );
}

/** A column has no room for larger text. Screen readers get each value from its bar's label. */
function DayValues({ days, metric }: Pick<TrendCardProps, 'days' | 'metric'>): ReactElement {
  return (
    <Row gap="sm" aria-hidden>
      {days.map((day) => (
        <Text
          key={day.date}
          variant="small"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit
          isFlexible
        >
          {formatNumber(day[metric])}
        </Text>
      ))}
    </Row>
  );
}
