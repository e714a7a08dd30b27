import { DAYS_PER_WEEK } from '@fuelmark/domain/dates';
import type { ProgramDay } from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Section, Sheet, Text } from '../../../components/ui';

interface CopyDaySheetProps {
  title: string;
  source: ProgramDay;
  weekCount: number;
  onCopy: (days: ProgramDay[]) => void;
  onClose: () => void;
}

/** ChipGroup takes string options. */
function listIndexOptions(length: number): string[] {
  return Array.from({ length }, (_, index) => String(index));
}

export function CopyDaySheet({
  title,
  source,
  weekCount,
  onCopy,
  onClose,
}: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation('trainers');
  const [dayIndexes, setDayIndexes] = useState([String(source.dayIndex)]);
  const [weekIndexes, setWeekIndexes] = useState([String(source.weekIndex)]);
  const targetDays = weekIndexes
    .flatMap((week) =>
      dayIndexes.map((day) => ({ weekIndex: Number(week), dayIndex: Number(day) })),
    )
    .filter(
      ({ weekIndex, dayIndex }) => weekIndex !== source.weekIndex || dayIndex !== source.dayIndex,
    );

  return (
    <Sheet title={t('builder.copyTitle', { title })} onClose={onClose}>
      <Section title={t('builder.copyDays')}>
        <ChipGroup
          options={listIndexOptions(DAYS_PER_WEEK)}
          getLabel={(index) => t('day', { number: Number(index) + 1 })}
          value={dayIndexes}
          onChange={setDayIndexes}
        />
      </Section>
      {weekCount > 1 && (
        <Section title={t('builder.copyWeeks')}>
          <ChipGroup
            options={listIndexOptions(weekCount)}
            getLabel={(index) => t('week', { number: Number(index) + 1 })}
            value={weekIndexes}
            onChange={setWeekIndexes}
          />
        </Section>
      )}
      <Text variant="caption">{t('builder.copyHint')}</Text>
      <Button
        label={t('builder.copyConfirm', { count: targetDays.length })}
        isDisabled={targetDays.length === 0}
        onPress={() => {
          onCopy(targetDays);
          onClose();
        }}
      />
    </Sheet>
  );
}
