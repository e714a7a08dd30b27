import { mealEntriesCollection, type MealEntry } from '@fuelmark/domain/meals';
import { useTranslation } from 'react-i18next';
import { formatMealTarget } from '../../i18n/formatMeals';
import type { MealTarget } from '../../navigation/params/meals';
import { playHaptic } from '../../services/haptics';
import { showErrorToast, showUndoToast } from '../../store/toast';
import { type PhotoValue, usePhotoStore } from '../media/usePhotos';
import { useSyncedWriter } from '../sync/useSyncedWriter';
import { useLocalEntries } from './useMealEntries';

/** Each function resolves to true once the change is on the device. A failure shows a toast. */
interface EntryActions {
  /** `photo` is a new photo, `entry.photoKey` to keep the stored one, or null to remove it. */
  saveEntry: (entry: MealEntry, photo: PhotoValue) => Promise<boolean>;
  moveEntry: (entry: MealEntry, target: MealTarget) => Promise<boolean>;
  deleteEntry: (entry: MealEntry) => Promise<boolean>;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation('meals');
  const { saveRecord, deleteWithUndo } = useSyncedWriter(mealEntriesCollection);
  const { queuePhoto, deletePhoto } = usePhotoStore();
  const localEntries = useLocalEntries();

  function deleteUnsharedPhoto({ id, photoKey }: MealEntry): void {
    const isShared = localEntries.some((other) => other.id !== id && other.photoKey === photoKey);
    if (photoKey && !isShared) deletePhoto(photoKey).catch(showErrorToast);
  }

  return {
    async saveEntry(entry, photo) {
      try {
        const photoKey = photo && (await queuePhoto(photo));
        if (!(await saveRecord({ ...entry, photoKey }))) return false;
        if (photoKey !== entry.photoKey) deleteUnsharedPhoto(entry);
        playHaptic('success');
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },

    async moveEntry(entry, target) {
      if (!(await saveRecord({ ...entry, ...target }))) return false;
      playHaptic('success');
      showUndoToast(t('entry.moved', { name: entry.name, meal: formatMealTarget(target) }), () =>
        saveRecord(entry),
      );
      return true;
    },

    deleteEntry: (entry) =>
      deleteWithUndo(entry, t('entry.deleted', { name: entry.name }), () =>
        deleteUnsharedPhoto(entry),
      ),
  };
}
