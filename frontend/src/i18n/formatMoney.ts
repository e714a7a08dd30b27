import { type Currency, toMajorUnits } from '@fuelmark/domain/money';
import { i18n } from '.';

// Creating a NumberFormat is slow on Hermes, and a list formats a price in every row.
const moneyFormats: Partial<Record<Currency, Intl.NumberFormat>> = {};

/** `amount` is in minor units. */
export function formatMoney(amount: number, currency: Currency): string {
  moneyFormats[currency] ??= new Intl.NumberFormat(i18n.language, { style: 'currency', currency });
  return moneyFormats[currency].format(toMajorUnits(amount));
}
