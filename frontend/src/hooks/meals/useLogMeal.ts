import {
  buildMealEntry,
  mealEntriesCollection,
  type MealEntry,
  type Portion,
} from '@fuelmark/domain/meals';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { formatMealTarget } from '../../i18n/formatMeals';
import type { MealTarget } from '../../navigation/params/meals';
import { playHaptic } from '../../services/haptics';
import { showErrorToast, showUndoToast } from '../../store/toast';
import { useSession } from '../app/useSession';
import { type Photo, usePhotoStore } from '../media/usePhotos';

interface LogMealOptions extends MealTarget {
  /** Attached to every entry. */
  photo?: Photo | null;
  /** From useClientId. The entry ids derive from it, so a repeated submit logs the meal once. */
  clientId?: string;
}

/** Resolves to true once the entries are on the device. A failure shows a toast. */
type LogMeal = (portions: readonly Portion[], options: LogMealOptions) => Promise<boolean>;

/** Logs one entry for each portion, and confirms it in a toast with Undo. Works offline. */
export function useLogMeal(): LogMeal {
  const { t } = useTranslation('meals');
  const { userId, sync } = useSession();
  const { queuePhoto, deletePhoto } = usePhotoStore();

  async function deleteMeal(entries: readonly MealEntry[], photoKey: string | null): Promise<void> {
    await Promise.all(entries.map(({ id }) => sync.deleteRecord(mealEntriesCollection, id)));
    if (photoKey) await deletePhoto(photoKey);
  }

  return async (portions, { date, slot, photo, clientId = randomUUID() }) => {
    try {
      const photoKey = photo ? await queuePhoto(photo) : null;
      const now = Date.now();
      const entries = portions.map((portion, index) =>
        // Distinct times keep the portions in order.
        buildMealEntry(portion, {
          id: `${clientId}-${index}`,
          loggedAt: now + index,
          userId,
          date,
          slot,
          photoKey,
        }),
      );
      await Promise.all(entries.map((entry) => sync.saveRecord(mealEntriesCollection, entry)));
      playHaptic('success');
      showUndoToast(
        t('added', {
          count: portions.length,
          name: portions[0]?.name ?? '',
          meal: formatMealTarget({ date, slot }),
        }),
        () => deleteMeal(entries, photoKey).catch(showErrorToast),
      );
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
