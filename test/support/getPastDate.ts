import { addLocalDays, type LocalDate, toLocalDate } from '@fuelmark/domain/dates';

export function getPastDate(dayCount: number): LocalDate {
  return addLocalDays(toLocalDate(Date.now()), -dayCount);
}
