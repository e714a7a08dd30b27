import type { DateRange, MealEntry } from '@fuelmark/domain/meals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoField } from '../../../components/forms/PhotoField';
import { Button, type ButtonProps, Row, Sheet } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useEntryActions } from '../../../hooks/meals/useEntryActions';
import type { PhotoValue } from '../../../hooks/media/usePhotos';
import { FoodByline } from '../portion/FoodByline';
import { PortionForm, type PortionFormState } from '../portion/PortionForm';
import { EntryValuesSheet } from './EntryValuesSheet';
import { CopySheet, MealTargetSheet } from './MealTargetSheet';

type EntryAction = 'copy' | 'move' | 'editValues';

interface EntrySheetsProps {
  entry: MealEntry;
  loggedDates: readonly DateRange[];
  onClose: () => void;
}

/** An entry's portion sheet, or the sheet of the action chosen in it. */
export function EntrySheets({ entry, loggedDates, onClose }: EntrySheetsProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const { saveEntry, moveEntry, deleteEntry } = useEntryActions();
  const [action, setAction] = useState<EntryAction | null>(null);
  const [photo, setPhoto] = useState<PhotoValue>(entry.photoKey);
  const isPhotoChanged = photo !== entry.photoKey;
  const hasOwnValues = entry.productId === null && entry.genericFoodId === null;

  async function closeAfter(change: Promise<boolean>): Promise<void> {
    if (await change) onClose();
  }
  const saveChanges = (changes: Partial<MealEntry>): Promise<void> =>
    closeAfter(saveEntry({ ...entry, ...changes }, photo));

  /** The action's sheet replaces the form, so the form's changes are saved first. */
  async function openAction(
    nextAction: EntryAction,
    { portion, slot, isEdited }: PortionFormState,
  ): Promise<void> {
    const hasChanges = isEdited || isPhotoChanged;
    if (hasChanges && !(await saveEntry({ ...entry, ...portion, slot }, photo))) return;
    setAction(nextAction);
  }

  if (action === 'copy')
    return <CopySheet entries={[entry]} loggedDates={loggedDates} onClose={onClose} />;
  if (action === 'move') {
    return (
      <MealTargetSheet
        action="move"
        initialTarget={entry}
        loggedDates={loggedDates}
        onSubmit={(target) => moveEntry(entry, target)}
        onClose={onClose}
      />
    );
  }
  if (action === 'editValues')
    return <EntryValuesSheet entry={entry} onSave={saveChanges} onClose={onClose} />;
  return (
    <Sheet title={entry.name} hasUnsavedInput={isPhotoChanged} onClose={onClose}>
      <FoodByline food={entry} onLeave={onClose} />
      <PortionForm
        initialPortion={entry}
        initialSlot={entry.slot}
        getSubmitLabel={() => t('common:save')}
        onSubmit={(portion, slot) => saveChanges({ ...portion, slot })}
        renderActions={(form) => (
          <>
            <PhotoField label={t('addPhoto')} kind="picture" value={photo} onChange={setPhoto} />
            <Row gap="sm" isWrapping>
              {hasOwnValues && (
                <ActionButton
                  icon="create-outline"
                  label={t('common:edit')}
                  accessibilityLabel={t('entry.editValues')}
                  onPress={() => openAction('editValues', form)}
                />
              )}
              <ActionButton
                icon="copy-outline"
                label={t('entry.copy')}
                onPress={() => openAction('copy', form)}
              />
              <ActionButton
                icon="calendar-outline"
                label={t('entry.move')}
                onPress={() => openAction('move', form)}
              />
              <ActionButton
                variant="danger"
                icon="trash-outline"
                label={t('common:delete')}
                onPress={() => closeAfter(deleteEntry(entry))}
              />
            </Row>
          </>
        )}
      />
    </Sheet>
  );
}

function ActionButton(props: ButtonProps): ReactElement {
  return <Button variant="secondary" size="small" style={styles.action} {...props} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
