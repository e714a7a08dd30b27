import { listServings } from '@fuelmark/domain/foodSearch';
import {
  type AmountUnit,
  type Food,
  getAmount,
  gramsSchema,
  type Portion,
  resizePortion,
  servingsSchema,
  stepAmount,
} from '@fuelmark/domain/meals';
import { createDecimalTextSchema, parseDecimal, roundTo } from '@fuelmark/domain/numbers';
import { useState } from 'react';
import { getIssueMessage, getValidationMessage } from '../../../i18n/messages';

const AMOUNT_SCHEMAS = {
  servings: createDecimalTextSchema(servingsSchema),
  grams: createDecimalTextSchema(gramsSchema),
};

export interface PortionDraft {
  /** null while `amountText` is invalid. */
  portion: Portion | null;
  isEdited: boolean;
  error: string | undefined;
  amountText: string;
  unit: AmountUnit;
  serving: Food;
  servingOptions: Food[];
  setAmountText: (text: string) => void;
  applyStep: (direction: 1 | -1) => void;
  selectServing: (serving: Food) => void;
  selectGrams: () => void;
}

export function usePortionDraft(initialPortion: Portion): PortionDraft {
  const initialAmount = getAmount(initialPortion);
  // null follows `initialPortion`, whose values change when a cached product is refetched.
  const [selectedServing, setSelectedServing] = useState<Food | null>(null);
  const serving = selectedServing ?? initialPortion;
  const [unit, setUnit] = useState(initialAmount.unit);
  const initialText = String(roundTo(initialAmount.value, 2));
  const [amountText, setAmountText] = useState(initialText);

  const { data: value, error } = AMOUNT_SCHEMAS[unit].safeParse(amountText, {
    error: getIssueMessage,
  });
  const portion =
    value === undefined ? null : resizePortion({ ...initialPortion, ...serving }, { value, unit });

  return {
    portion,
    isEdited: amountText !== initialText || unit !== initialAmount.unit || selectedServing !== null,
    error: getValidationMessage(error?.issues[0]?.message),
    amountText,
    unit,
    serving,
    servingOptions: listServings(initialPortion),
    setAmountText,
    applyStep: (direction) =>
      setAmountText(String(stepAmount({ value: parseDecimal(amountText) ?? 0, unit }, direction))),
    selectServing(nextServing) {
      setSelectedServing(nextServing);
      setUnit('servings');
      if (unit === 'grams') setAmountText('1');
    },
    selectGrams() {
      setUnit('grams');
      setAmountText(String(roundTo((serving.servingGrams ?? 0) * (portion?.servings ?? 1), 1)));
    },
  };
}
