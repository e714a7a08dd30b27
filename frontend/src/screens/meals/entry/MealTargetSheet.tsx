import { type DateRange, includesDate, type MealEntry } from '@fuelmark/domain/meals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { Button, Sheet } from '../../../components/ui';
import { useClientId } from '../../../hooks/app/useClientId';
import { useToday } from '../../../hooks/app/useClock';
import { useLogMeal } from '../../../hooks/meals/useLogMeal';
import { formatMealTarget } from '../../../i18n/formatMeals';
import type { MealTarget } from '../../../navigation/params/meals';
import { SlotControl } from '../portion/SlotControl';

interface CalendarSheetProps {
  loggedDates: readonly DateRange[];
  onClose: () => void;
}

interface MealTargetSheetProps extends CalendarSheetProps {
  action: 'copy' | 'move';
  initialTarget: MealTarget;
  /** The sheet closes when it resolves to true. */
  onSubmit: (target: MealTarget) => Promise<boolean>;
}

export function MealTargetSheet({
  action,
  initialTarget,
  loggedDates,
  onSubmit,
  onClose,
}: MealTargetSheetProps): ReactElement {
  const { t } = useTranslation('meals');
  const today = useToday();
  const [date, setDate] = useState(initialTarget.date);
  const [slot, setSlot] = useState(initialTarget.slot);

  async function submitTarget(): Promise<void> {
    if (await onSubmit({ date, slot })) onClose();
  }

  return (
    <Sheet title={t(`entry.${action}Title`)} onClose={onClose}>
      <MonthCalendar
        selectedDate={date}
        today={today}
        isDateLogged={(day) => includesDate(loggedDates, day)}
        onSelect={setDate}
      />
      <SlotControl value={slot} onChange={setSlot} />
      <Button
        label={t(`entry.${action}To`, { meal: formatMealTarget({ date, slot }) })}
        onPress={submitTarget}
      />
    </Sheet>
  );
}

export function CopySheet({
  entries,
  ...sheetProps
}: CalendarSheetProps & { entries: readonly MealEntry[] }): ReactElement {
  const today = useToday();
  const logMeal = useLogMeal();
  const clientId = useClientId();
  return (
    <MealTargetSheet
      action="copy"
      initialTarget={{ date: today, slot: entries[0]?.slot ?? 'snack' }}
      onSubmit={(target) => logMeal(entries, { ...target, clientId })}
      {...sheetProps}
    />
  );
}
