import type { LocalDate } from '@fuelmark/domain/dates';
import { type DateRange, listSlotEntries, type MealEntry } from '@fuelmark/domain/meals';
import { MEAL_SLOTS } from '@fuelmark/domain/nutrition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../../components/ui';
import { useEntryActions } from '../../../hooks/meals/useEntryActions';
import { EntrySheets } from '../entry/EntrySheets';
import { CopySheet } from '../entry/MealTargetSheet';
import { MealCard } from './MealCard';

interface DayMealsProps {
  date: LocalDate;
  entries: readonly MealEntry[];
  previousDayEntries: readonly MealEntry[];
  loggedDates: readonly DateRange[];
}

export function DayMeals({
  date,
  entries,
  previousDayEntries,
  loggedDates,
}: DayMealsProps): ReactElement {
  const { t } = useTranslation('meals');
  const { deleteEntry } = useEntryActions();
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openEntry = entries.find(({ id }) => id === openEntryId);
  const [copiedEntries, setCopiedEntries] = useState<readonly MealEntry[] | null>(null);
  return (
    <>
      {entries.length === 0 && (
        <Stack gap="none" align="center">
          <Text variant="cardTitle" role="heading" align="center">
            {t('today.emptyTitle')}
          </Text>
          <Text variant="caption" align="center">
            {t('today.emptyWithRepeat')}
          </Text>
        </Stack>
      )}
      {MEAL_SLOTS.map((slot) => (
        <MealCard
          key={`${date}/${slot}`}
          target={{ date, slot }}
          entries={listSlotEntries(entries, slot)}
          previousDayEntries={listSlotEntries(previousDayEntries, slot)}
          onOpenEntry={({ id }) => setOpenEntryId(id)}
          onDeleteEntry={deleteEntry}
          onCopyMeal={setCopiedEntries}
        />
      ))}
      {openEntry && (
        <EntrySheets
          entry={openEntry}
          loggedDates={loggedDates}
          onClose={() => setOpenEntryId(null)}
        />
      )}
      {copiedEntries && (
        <CopySheet
          entries={copiedEntries}
          loggedDates={loggedDates}
          onClose={() => setCopiedEntries(null)}
        />
      )}
    </>
  );
}
