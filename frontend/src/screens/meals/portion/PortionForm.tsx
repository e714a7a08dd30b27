import { getPortionMacros, type Portion } from '@fuelmark/domain/meals';
import { type MealSlot, UNKNOWN_MACROS } from '@fuelmark/domain/nutrition';
import { type ReactElement, type ReactNode, useState } from 'react';
import { MacroStrip } from '../../../components/MacroStrip';
import { Button, Inset } from '../../../components/ui';
import { AmountField } from './AmountField';
import { SlotControl } from './SlotControl';
import { usePortionDraft } from './usePortionDraft';

export interface PortionFormState {
  /** null while the amount is invalid. */
  portion: Portion | null;
  slot: MealSlot;
  isEdited: boolean;
}

interface PortionFormProps {
  initialPortion: Portion;
  initialSlot: MealSlot;
  getSubmitLabel: (slot: MealSlot) => string;
  onSubmit: (portion: Portion, slot: MealSlot) => unknown;
  /** Shown above the submit button. */
  renderActions: (state: PortionFormState) => ReactNode;
}

/** The content of a portion sheet, for a new entry or an existing one. */
export function PortionForm({
  initialPortion,
  initialSlot,
  getSubmitLabel,
  onSubmit,
  renderActions,
}: PortionFormProps): ReactElement {
  const [slot, setSlot] = useState(initialSlot);
  const draft = usePortionDraft(initialPortion);
  const { portion } = draft;
  return (
    <>
      <SlotControl value={slot} onChange={setSlot} />
      <AmountField draft={draft} />
      <Inset>
        <MacroStrip macros={portion ? getPortionMacros(portion) : UNKNOWN_MACROS} />
      </Inset>
      {renderActions({ portion, slot, isEdited: draft.isEdited || slot !== initialSlot })}
      <Button
        label={getSubmitLabel(slot)}
        isDisabled={!portion}
        onPress={() => portion && onSubmit(portion, slot)}
      />
    </>
  );
}
